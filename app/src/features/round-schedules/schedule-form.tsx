import {
  createRoundSchedule,
  deleteRoundSchedule,
  previewRecurrence,
  updateRoundSchedule,
} from '@icm/domain/round-schedules/commands';
import { describeRule, everyMorning, ruleOf } from '@icm/domain/round-schedules/recurrence';
import { roundSchedules, type RoundSchedule } from '@icm/domain/round-schedules/round-schedule';
import { useWatch } from 'react-hook-form';
import { DeleteButton } from '../../forms/delete-button';
import { editorFor } from '../../forms/editor';
import { DateField, PickerField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { useGo } from '../../navigation/go';
import { useNow, useSiteTime, useTimezone } from '../../session/hooks';
import { ServerData, useServerData } from '../../session/server-data';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { WithPreview } from '../forms/with-preview';
import { useRouteOptions } from '../routes/route-options';
import { PersonField } from '../users/people';
import { NumberPickerField } from './number-picker';
import { PauseButton, usePauseWords } from './pause';
import { RecurrenceField } from './recurrence-field';
import { describeWindow, unassigned } from './words';

const usualWindows = [0.25, 0.5, 1, 1.5, 2, 4, 8, 12, 24, 48, 168].map((hours) => hours * 60);

function NextTimes(rule: { rrule: string; starts_on?: string }) {
  const siteTime = useSiteTime();
  return (
    <Card gap="sm">
      <Text variant="strong">{describeRule(rule.rrule)}</Text>
      <ServerData query={useServerData(previewRecurrence, rule)}>
        {({ times }) =>
          times.map((time) => (
            <Text key={time} tabular>
              {siteTime(time)}
            </Text>
          ))
        }
      </ServerData>
      <Hint>{`By the site's clock (${useTimezone()})`}</Hint>
    </Card>
  );
}

function ScheduleForm({ record }: { record?: RoundSchedule }) {
  const [go, siteTime, pauseWords] = [useGo(), useSiteTime(), usePauseWords()];
  const routeOptions = useRouteOptions();
  const form = useRecordForm({
    create: createRoundSchedule,
    update: updateRoundSchedule,
    record,
    blank: {
      route_id: routeOptions.length === 1 ? routeOptions[0]?.value : '',
      rrule: ruleOf(everyMorning),
      starts_on: siteTime(useNow(), 'isoDate'),
      due_window_min: 60,
      assignee_id: null,
    },
    nameOf: ({ rrule }) => describeRule(rrule),
  });
  const [rrule, starts_on] = useWatch({ control: form.control, name: ['rrule', 'starts_on'] });
  const pause = record && pauseWords(record);

  return (
    <FormScreen
      narrow={false}
      scroll={false}
      form={form}
      title={record ? 'Edit schedule' : 'New schedule'}
    >
      <WithPreview
        title="Next five times"
        preview={<NextTimes rrule={rrule} starts_on={starts_on} />}
      >
        {pause ? <Banner message={pause} /> : null}
        <Card>
          <Columns minWidth={220}>
            <PickerField
              form={form}
              name="route_id"
              label="Route"
              options={routeOptions}
              hint={routeOptions.length === 0 ? 'Lay one out under Routes first.' : undefined}
            />
            <PersonField
              form={form}
              name="assignee_id"
              label="Assigned to"
              noneLabel={unassigned}
            />
          </Columns>
          <Columns>
            <NumberPickerField
              form={form}
              name="due_window_min"
              label="Missed after"
              numbers={usualWindows}
              describe={describeWindow}
            />
            <DateField form={form} name="starts_on" label="Starting" />
          </Columns>
        </Card>
        <Card>
          <RecurrenceField form={form} name="rrule" label="Repeats" />
        </Card>
        {record && (
          <Columns minWidth={190}>
            <PauseButton schedules={[record]} noun="schedule" />
            <DeleteButton
              command={deleteRoundSchedule}
              id={record.id}
              name="this schedule"
              consequence="Its coming rounds are removed. Those already started, submitted or missed are kept."
              onDeleted={() => go.back()}
            />
          </Columns>
        )}
      </WithPreview>
    </FormScreen>
  );
}

export const ScheduleEditor = editorFor(roundSchedules, ScheduleForm);
