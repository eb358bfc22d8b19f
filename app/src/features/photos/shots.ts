import type { PhotoSource } from '../../platform/photos';
import type { Session } from '../../session/session';
import { shelf } from '../../store/shelves';
import { keepPhoto } from './kept-photos';

interface Shot {
  label: string;
  /** Set once the photo has been recovered. It then waits for its input to be shown again. */
  photoId?: string;
}

/** What the camera is open for, by the place of the input. Android may close the app meanwhile. */
export const shotShelf = shelf<Shot>('photo-shots');

export const endShot = ({ shelves }: Session, place: string) =>
  shelves.save(shotShelf, { [place]: null });

/** Resolves to the id of the queued photo, or to null if the person backs out. */
export async function takeShot(
  session: Session,
  source: PhotoSource,
  place: string,
  label: string,
) {
  try {
    // Together, because a browser opens its picker only straight after a tap.
    const [picture] = await Promise.all([
      session.platform.photos.take(source),
      session.shelves.save(shotShelf, { [place]: { label } }),
    ]);
    return picture === null ? null : await keepPhoto(session, picture, label);
  } finally {
    await endShot(session, place);
  }
}

export async function recoverShots(session: Session) {
  const { platform, shelves, store } = session;
  for (const [place, { label, photoId }] of Object.entries(shotShelf.select(store.getState()))) {
    if (photoId) continue;
    const picture = await platform.photos.recover();
    const shot =
      picture === null ? null : { label, photoId: await keepPhoto(session, picture, label) };
    await shelves.save(shotShelf, { [place]: shot });
  }
}
