import type { Endpoint, InputOf } from '@icm/domain/api/endpoint';
import { sensors } from '@icm/domain/sensors/sensor';
import { second } from '@icm/domain/time/durations';
import { useServerData } from '../../session/server-data';
import { usePolling } from '../../session/use-polling';

/** Asks often, for someone who has just switched a device on. */
export function usePolled<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  const query = useServerData(endpoint, input, { follows: [sensors] });
  usePolling(query, 5 * second);
  return query;
}
