import { mostPhotos } from '@icm/domain/photos/photo';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import useLatestCallback from 'use-latest-callback';
import type { PhotoSource } from '../../platform/photos';
import { useSession } from '../../session/context';
import { Button } from '../../ui/button';
import { Labelled, type InputProps } from '../../ui/inputs/labelled';
import { Inline, Stack } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { keepPhoto } from './kept-photos';
import { PhotoStrip } from './photo-strip';

type Props = InputProps<string[]> & {
  /** The size for use on a round. */
  large?: boolean;
};

/** The photos and the buttons that add one, for a place that shows the label itself. */
export function PhotoButtons({ label, value, onChange, large }: Props) {
  const session = useSession();
  const ids = value ?? [];

  // Shrinking takes a moment, in which another photo can be added or removed.
  const append = useLatestCallback((id: string) => onChange([...ids, id]));

  async function add(source: PhotoSource) {
    const picture = await session.platform.photos.take(source);
    if (picture !== null) await append(await keepPhoto(session, picture, label));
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
export const PhotoInput = (props: Props) => (
  <Labelled label={props.label} hint={props.hint} error={props.error}>
    <PhotoButtons {...props} />
  </Labelled>
);
