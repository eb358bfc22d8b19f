import { listSourceActivity, type SourceActivity } from '@icm/domain/gateways/heard';
import { day, formatAge } from '@icm/domain/time/durations';
import { useNow } from '../../session/hooks';
import { Banner } from '../../ui/banner';
import { usePolled } from './polled';

/** Gives a function from the id of a gateway secret or a broker to what it last brought. */
export function useActivityOf() {
  const { data } = usePolled(listSourceActivity, {});
  return (id: string) => data?.items.find(({ source_id }) => source_id === id);
}

export function UnusableNote({ name, activity }: { name: string; activity?: SourceActivity }) {
  const now = useNow();
  if (!activity?.unusable_at || now - Date.parse(activity.unusable_at) > day) return null;
  const when = formatAge(activity.unusable_at, now);
  return (
    <Banner
      tone="warning"
      message={`${name} sent a message ${when} that could not be used. ${activity.unusable_reason}`}
    />
  );
}
