import { toByteArray } from 'base64-js';
import type { Session } from '../../session/session';
import { shelf } from '../../store/shelves';

/** What the device knows about a photo that was taken on it. */
export interface KeptPhoto {
  id: string;
  /** What it is a photo of. */
  label: string;
  takenAt: number;
  state: 'queued' | 'sent' | 'refused';
  sentAt?: number;
  /** The server's epoch when it last had the photo. In any other, a restore may have lost it. */
  confirmedIn?: string;
  refusal?: string;
}

export const photoShelf = shelf<KeptPhoto>('photos');

/** The pictures themselves, in base64. They stay on disk, and are read one at a time. */
const pictureArea = 'photo-pictures';

export const photosIn = (photos: Readonly<Record<string, KeptPhoto>>, wanted: KeptPhoto['state']) =>
  Object.values(photos)
    .filter(({ state }) => state === wanted)
    .sort((a, b) => a.takenAt - b.takenAt);

/** Resolves to the photo's id once it is on disk and in the queue. */
export async function keepPhoto(session: Session, picture: string, label: string) {
  const id = session.platform.randomId();
  const photo: KeptPhoto = { id, label, takenAt: session.link.now(), state: 'queued' };
  await session.shelves.save(photoShelf, { [id]: photo }, [
    { area: pictureArea, key: id, value: picture },
  ]);
  return id;
}

export const keptPicture = ({ storage }: Session, id: string) => storage.get(pictureArea, id);

export const keptBytes = async (session: Session, id: string) =>
  new Uint8Array(toByteArray((await keptPicture(session, id)) ?? ''));

export const markPhotos = ({ shelves }: Session, photos: KeptPhoto[], mark: Partial<KeptPhoto>) =>
  shelves.save(
    photoShelf,
    Object.fromEntries(photos.map((photo) => [photo.id, { ...photo, ...mark }])),
  );

export const dropPhotos = ({ shelves }: Session, photos: KeptPhoto[]) =>
  shelves.save(
    photoShelf,
    Object.fromEntries(photos.map(({ id }) => [id, null])),
    photos.map(({ id }) => ({ area: pictureArea, key: id, value: null })),
  );
