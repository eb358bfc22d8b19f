import { toInstant } from '@icm/domain/time/durations';
import { formatSiteDate, formatSiteTime, siteDateOf, siteMoment } from '@icm/domain/time/site-time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useNow, useTimezone } from '../session/hooks';
import { Button } from '../ui/button';
import { Calendar } from '../ui/inputs/calendar';
import { DialogBox } from '../ui/inputs/dialog-box';
import type { InputProps } from '../ui/inputs/labelled';
import { Picker } from '../ui/inputs/picker';
import { Columns } from '../ui/layout';

/** With `noneLabel`, the date can be cleared. */
export type DateBoxProps = InputProps<string | null> & { noneLabel?: string };

/** Picks a day on the site's calendar. */
export function DateBox({ value, onChange, noneLabel, ...labels }: DateBoxProps) {
  const today = siteDateOf(useNow(), useTimezone());
  const chosen = value ? formatSiteDate(value, 'date') : undefined;
  return (
    <DialogBox
      {...labels}
      chosen={chosen}
      placeholder={noneLabel ?? 'Choose a date'}
      icon={CalendarDays}
    >
      {(close) => {
        const pick = (date: string | null) => {
          close();
          onChange(date);
        };
        return (
          <>
            <Calendar today={today} chosen={value} onPick={pick} />
            {noneLabel !== undefined && <Button label={noneLabel} onPress={() => pick(null)} />}
          </>
        );
      }}
    </DialogBox>
  );
}

const quarterHours = Array.from({ length: 96 }, (_, quarter) =>
  toInstant(quarter * 900_000).slice(11, 16),
);

/** Picks a time of day, as `08:15`. */
export function TimeBox({ onChange, ...props }: InputProps<string>) {
  const times = [...new Set([...quarterHours, props.value ?? '00:00'])].sort();
  const options = times.map((time) => ({ value: time, label: time }));
  return <Picker {...props} options={options} onChange={(time) => time && onChange(time)} />;
}

/** Picks a moment by the site's calendar and clock. Its value is an instant. */
export function DateTimeBox({
  value,
  onChange,
  defaultTime = '08:00',
  ...props
}: DateBoxProps & { defaultTime?: string }) {
  const timezone = useTimezone();
  const date = value ? siteDateOf(value, timezone) : null;
  const time = value ? formatSiteTime(value, timezone, 'time') : defaultTime;
  const change = (newDate: string | null, newTime: string) =>
    onChange(newDate && toInstant(siteMoment(newDate, newTime, timezone)));
  return (
    <Columns>
      <DateBox {...props} value={date} onChange={(picked) => change(picked, time)} />
      {date !== null && (
        <TimeBox
          label={`${props.label} time`}
          value={time}
          onChange={(picked) => change(date, picked)}
        />
      )}
    </Columns>
  );
}
