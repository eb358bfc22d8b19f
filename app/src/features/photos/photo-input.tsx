import { mostPhotos } from '@icm/domain/photos/photo';
import { useRoute } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import useLatestCallback from 'use-latest-callback';
import type { PhotoSource } from '../../platform/photos';
import { useSession } from '../../session/context';
import { Button } from '../../ui/button';
import { Labelled, type InputProps } from '../../ui/inputs/labelled';
import { Inline, Stack } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { PhotoStrip } from './photo-strip';
import { useRecoveredPhoto } from './shot-recovery';
import { takeShot } from './shots';

type Props = InputProps<string[]> & {
  /** Tells this input from all others, and is the same after the app has been restarted. */
  place: string;
  /** The size for use on a round. */
  large?: boolean;
};

/** The photos and the buttons that add one, for a place that shows the label itself. */
export function PhotoButtons({ label, value, onChange, place, large }: Props) {
  const session = useSession();
  const ids = value ?? [];

  // Shrinking takes a moment, in which another photo can be added or removed.
  const append = useLatestCallback((id: string) => onChange([...ids, id]));
  useRecoveredPhoto(place, append);

  async function add(source: PhotoSource) {
    const id = await takeShot(session, source, place, label);
    if (id !== null) await append(id);
  }

  const look = { large, style: { flexGrow: 1 } };
  return (
    <Stack gap="sm">
      <PhotoStrip ids={ids} onRemove={(id) => onChange(ids.filter((other) => other !== id))} />
      {ids.length < mostPhotos ? (
        <Inline wrap>
          <Button label="Take photo" icon={Camera} onPress={() => add('camera')} {...look} />
          <Button
            label="Choose"
            aria-label="Choose photo"
            icon={Images}
            onPress={() => add('library')}
            {...look}
          />
        </Inline>
      ) : (
        <Hint>{`There is room for ${mostPhotos} photos. Remove one to add another.`}</Hint>
      )}
    </Stack>
  );
}

/** Its value is a list of photo ids. Each photo is on disk and queued before it joins the list. */
export function PhotoInput(props: Omit<Props, 'place'>) {
  const { name, params = {} } = useRoute();
  return (
    <Labelled label={props.label} hint={props.hint} error={props.error}>
      <PhotoButtons {...props} place={JSON.stringify([name, params, props.label])} />
    </Labelled>
  );
}
