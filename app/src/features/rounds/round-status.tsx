import { roundStatusNames, type Round } from '@icm/domain/rounds/round';
import { closesAt, isFinished, statusAt } from '@icm/domain/rounds/timing';
import { formatDuration } from '@icm/domain/time/durations';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Footprints from 'lucide-react-native/icons/footprints';
import { PendingBadge, useIsPending } from '../../navigation/pending-note';
import { useNow, useSiteTime } from '../../session/hooks';
import { Badge } from '../../ui/badge';

const icons = {
  planned: Clock,
  in_progress: Footprints,
  submitted: Check,
  missed: ClockAlert,
  cancelled: Ban,
};

export const statusName = (round: Round, now: number) =>
  round.late ? 'Submitted late' : roundStatusNames[statusAt(round, now)];

export function RoundStatus({ round, now }: { round: Round; now: number }) {
  const status = statusAt(round, now);
  if (useIsPending(round.id) && status === 'submitted') return <PendingBadge />;
  const tone = status === 'missed' ? 'warning' : 'neutral';
  return <Badge label={statusName(round, now)} icon={icons[status]} tone={tone} />;
}

/** Words for when a round is due, which name the day only if it is not today. */
export function useDueWords() {
  const [now, siteTime] = [useNow(), useSiteTime()];
  const today = siteTime(now, 'isoDate');
  const when = (at: string | number) =>
    siteTime(at, siteTime(at, 'isoDate') === today ? 'time' : 'dayAndTime');

  return {
    now,
    when,
    due: (round: Round) => `${round.schedule_id ? 'Due' : 'Started'} ${when(round.due_at)}`,
    /** Null until the round's window has opened. */
    timeLeft(round: Round) {
      const left = closesAt(round) - now;
      if (isFinished(round) || left === Infinity || now < Date.parse(round.due_at)) return null;
      return left < 0 ? `${formatDuration(-left)} overdue` : `${formatDuration(left)} left`;
    },
  };
}
