import { photoMediaType } from '@icm/domain/photos/photo';
import { counted } from '@icm/domain/text/count';
import { useState } from 'react';
import { useSession } from '../../session/context';
import { useSiteTime } from '../../session/hooks';
import { useStoreValue } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useConfirm } from '../../ui/confirm';
import { Dialog } from '../../ui/dialog';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TwoLines } from '../../ui/two-lines';
import {
  dropPhotos,
  keptBytes,
  markPhotos,
  photoShelf,
  photosIn,
  type KeptPhoto,
} from './kept-photos';
import { PhotoStrip } from './photo-strip';

function RefusedPhoto({ photo, onDiscard }: { photo: KeptPhoto; onDiscard: () => unknown }) {
  const session = useSession();
  const retry = () => markPhotos(session, [photo], { state: 'queued' });
  const share = async () =>
    session.platform.files.share({
      name: 'not-accepted.jpg',
      mediaType: photoMediaType,
      bytes: await keptBytes(session, photo.id),
    });

  return (
    <Card gap="sm">
      <TwoLines title={photo.label} subtitle={useSiteTime()(photo.takenAt)} />
      <PhotoStrip ids={[photo.id]} />
      <Text color="alarm">{photo.refusal}</Text>
      <Inline wrap gap="none">
        <Button kind="quiet" label="Retry" onPress={retry} />
        <Button kind="quiet" label="Export" onPress={share} />
        <Button kind="quiet" label="Discard" onPress={onDiscard} />
      </Inline>
    </Card>
  );
}

/** Stays on every screen until each refused photo has been sent or discarded. */
export function RefusedPhotos() {
  const session = useSession();
  const confirm = useConfirm();
  const [isOpen, setOpen] = useState(false);
  const refused = photosIn(useStoreValue(photoShelf.select), 'refused');
  if (refused.length === 0) return null;

  async function discard(photo: KeptPhoto) {
    const isSure = await confirm({
      title: 'Discard this photo?',
      message: 'It exists only on this device, and will be gone for good.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isSure) await dropPhotos(session, [photo]);
  }

  return (
    <Banner tone="alarm" message={`${counted(refused.length, 'photo')} not accepted.`}>
      <Button label="See why" onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title="Photos not accepted" onClose={() => setOpen(false)}>
          {refused.map((photo) => (
            <RefusedPhoto key={photo.id} photo={photo} onDiscard={() => discard(photo)} />
          ))}
        </Dialog>
      )}
    </Banner>
  );
}
