import { chunksOf } from '@icm/domain/lists/chunks';
import { findMissingPhotos, mostPhotosChecked, uploadPhoto } from '@icm/domain/photos/commands';
import { photoMediaType } from '@icm/domain/photos/photo';
import { day, minute } from '@icm/domain/time/durations';
import { perSession, type Session, type SessionExtension } from '../../session/session';
import { statusChanged } from '../../store/store';
import { oneAtATime } from '../../sync/one-at-a-time';
import { backoffMs, isRefusal } from '../../sync/sender';
import {
  dropPhotos,
  keptBytes,
  markPhotos,
  photoShelf,
  photosIn,
  type KeptPhoto,
} from './kept-photos';
import { shotShelf } from './shots';

const keepSentMs = 7 * day;

/** Sends one person's photos beside their outbox, so that a round never waits for one. */
class PhotoQueue {
  private failures = 0;
  private cancelBackoff?: () => void;

  constructor(private readonly session: Session) {}

  start() {
    const { store, link, sync } = this.session;
    let seen: { photos?: object; epoch?: string } = {};
    const notice = () => {
      const photos = photoShelf.select(store.getState());
      if (photos === seen.photos && this.epoch === seen.epoch) return;
      seen = { photos, epoch: this.epoch };
      store.dispatch(statusChanged({ unsentFiles: this.photos('queued').length }));
      void this.send();
    };
    notice();

    const stops = [
      store.subscribe(notice),
      link.onWake.add(() => void this.sendNow()),
      sync.puller.onRestored.add(() =>
        markPhotos(this.session, this.photos('sent'), { confirmedIn: undefined }),
      ),
      () => this.cancelBackoff?.(),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Sends at once, whatever wait was under way. Never rejects. */
  sendNow() {
    this.cancelBackoff?.();
    this.cancelBackoff = undefined;
    return this.send();
  }

  private readonly send = oneAtATime(async () => {
    if (!this.maySend || this.cancelBackoff) return;
    try {
      await this.requeueLost();
      for (const photo of this.photos('queued')) if (this.maySend) await this.upload(photo);
      await this.forgetOld();
      this.failures = 0;
    } catch {
      if (!this.maySend) return;
      const { clock } = this.session.platform;
      this.cancelBackoff = clock.after(backoffMs(++this.failures), () => void this.sendNow());
    }
  });

  private get maySend() {
    return this.session.sync.isLeader && this.session.link.status.link !== 'signed_out';
  }

  private get epoch() {
    return this.session.link.status.checked?.epoch;
  }

  private photos(state: KeptPhoto['state']) {
    return photosIn(photoShelf.select(this.session.store.getState()), state);
  }

  private async upload(photo: KeptPhoto) {
    const { session, epoch } = this;
    const content = await keptBytes(session, photo.id);
    try {
      await session.api.call(
        uploadPhoto,
        { id: photo.id },
        {
          file: { content, mediaType: photoMediaType },
          timeoutMs: Math.min(this.failures + 1, 10) * minute,
        },
      );
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await markPhotos(session, [photo], { state: 'refused', refusal: error.message });
      const title = `Photo not accepted: ${photo.label}`;
      return session.platform.toast({ title, message: error.message, isError: true });
    }
    const sentAt = session.link.now();
    await markPhotos(session, [photo], { state: 'sent', sentAt, confirmedIn: epoch });
  }

  /** A photo moves no cursor, so a restore that lost only photos shows as nothing but a new epoch. */
  private async requeueLost() {
    const { session, epoch } = this;
    const doubted = this.photos('sent').filter(({ confirmedIn }) => epoch && confirmedIn !== epoch);
    for (const batch of chunksOf(doubted, mostPhotosChecked)) {
      const ids = batch.map(({ id }) => id);
      const { missing } = await session.api.call(findMissingPhotos, { ids });
      const isLost = ({ id }: KeptPhoto) => missing.includes(id);
      await markPhotos(session, batch.filter(isLost), { state: 'queued' });
      await markPhotos(
        session,
        batch.filter((photo) => !isLost(photo)),
        { confirmedIn: epoch },
      );
    }
  }

  /** As of the last time that a restore was ruled out, by the server's own clock. */
  private forgetOld() {
    const { epoch, at = 0 } = this.session.link.status.checked ?? {};
    const old = this.photos('sent').filter(
      ({ sentAt = at, confirmedIn }) => confirmedIn === epoch && at - sentAt > keepSentMs,
    );
    return dropPhotos(this.session, old);
  }
}

export const photoQueueOf = perSession((session) => new PhotoQueue(session));

export const photoSending: SessionExtension = {
  shelves: [photoShelf, shotShelf],
  whileSignedIn: (session) => photoQueueOf(session).start(),
};
