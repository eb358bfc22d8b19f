import { useContext, useEffect, useEffectEvent } from 'react';
import { useSession } from '../../session/context';
import { useStoreValue } from '../../store/hooks';
import { ReportFailure } from '../../ui/use-action';
import { endShot, recoverShots, shotShelf } from './shots';

/** A component, because Android may rebuild the screens and leave the session running. */
export function ShotRecovery() {
  const [session, reportFailure] = [useSession(), useContext(ReportFailure)];
  useEffect(() => void recoverShots(session).catch(reportFailure), [session, reportFailure]);
  return null;
}

/** Hands an input the photo that was being taken for it when the app was closed. */
export function useRecoveredPhoto(place: string, onPhoto: (id: string) => unknown) {
  const [session, reportFailure] = [useSession(), useContext(ReportFailure)];
  const photoId = useStoreValue((state) => shotShelf.select(state)[place]?.photoId);
  const handOver = useEffectEvent(async (id: string) => {
    await endShot(session, place);
    await onPhoto(id);
  });
  useEffect(() => {
    if (photoId) handOver(photoId).catch(reportFailure);
  }, [photoId, reportFailure]);
}
