import { describeRule } from '@icm/domain/round-schedules/recurrence';
import { roundSchedules } from '@icm/domain/round-schedules/round-schedule';
import { routes } from '@icm/domain/routes/route';
import { byName } from '@icm/domain/text/search';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useLookup, useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { TwoLines } from '../../ui/two-lines';
import { useUserName } from '../users/people';
import { PauseButton, usePauseWords } from './pause';
import { describeWindow, unassigned } from './words';

export const newScheduleAddress = '/round-schedules/new';

export function SchedulesScreen() {
  const go = useGo();
  const [routeOf, nameOf, pauseWords] = [useLookup(routes), useUserName(), usePauseWords()];
  const schedules = useRecords(roundSchedules)
    .map((schedule) => ({
      ...schedule,
      name: routeOf(schedule.route_id)?.name ?? '',
      when: describeRule(schedule.rrule),
      who: nameOf(schedule.assignee_id) ?? unassigned,
      pause: pauseWords(schedule),
    }))
    .sort(byName);

  const actions = (
    <>
      {schedules.length > 0 && <PauseButton schedules={schedules} noun="all" />}
      <Button
        kind="primary"
        label="New schedule"
        icon={Plus}
        onPress={() => go.to(newScheduleAddress)}
      />
    </>
  );
  return (
    <Screen scroll={false} actions={actions}>
      <DataList
        items={schedules}
        row={({ name, when, who, pause }) => ({ title: name, subtitle: [when, who, pause] })}
        columns={[
          {
            title: 'Route',
            flex: 3,
            value: ({ name }) => name,
            cell: ({ name, pause }) => <TwoLines title={name} subtitle={pause} />,
          },
          { title: 'Repeats', flex: 3, value: ({ when }) => when },
          {
            title: 'Missed after',
            value: (schedule) => schedule.due_window_min,
            cell: (schedule) => describeWindow(schedule.due_window_min),
          },
          { title: 'Assigned to', flex: 2, value: ({ who }) => who },
        ]}
        onPress={({ id }) => go.to(`/round-schedules/${id}/edit`)}
        empty={
          <EmptyState
            icon={CalendarClock}
            title="No schedules yet."
            hint="Say when a route is walked, and its rounds are made for you."
          />
        }
      />
    </Screen>
  );
}
