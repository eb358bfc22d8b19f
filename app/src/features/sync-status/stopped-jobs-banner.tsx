import { getHealth } from '@icm/domain/api/service';
import { sweepsStopped } from '@icm/domain/problems/general';
import { Problem } from '@icm/domain/problems/problem';
import { minute } from '@icm/domain/time/durations';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../session/context';
import { Banner } from '../../ui/banner';

const stopped = sweepsStopped();

/** A server that answers but no longer watches would otherwise look like a quiet plant. */
export function StoppedJobsBanner() {
  const { api } = useSession();
  const { data: haveStopped } = useQuery({
    queryKey: [getHealth.name],
    queryFn: () =>
      api.call(getHealth, {}).then(
        () => false,
        (error) => error instanceof Problem && error.code === stopped.code,
      ),
    staleTime: minute,
    refetchInterval: minute,
  });
  return haveStopped && <Banner tone="alarm" message={stopped.message} />;
}
