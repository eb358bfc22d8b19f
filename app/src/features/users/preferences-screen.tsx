import { counted } from '@icm/domain/text/count';
import { updateMySettings } from '@icm/domain/users/commands';
import type { NotificationCategory, UserSettings } from '@icm/domain/users/user';
import { Screen } from '../../navigation/screen';
import { useSession } from '../../session/context';
import { useMe } from '../../session/hooks';
import { Card, Section } from '../../ui/card';
import { CheckBox } from '../../ui/inputs/check-box';
import { ChoiceBox } from '../../ui/inputs/picker';
import { optionsFrom } from '../../ui/segmented';
import { Hint } from '../../ui/text';
import { settingsSlot } from './slots';

const unitOptions = optionsFrom<UserSettings['units']>({
  as_recorded: 'As on the gauge',
  metric: 'Metric',
  imperial: 'Imperial',
});
const modeOptions = optionsFrom<UserSettings['default_form_mode']>({
  fill: 'Fill',
  quick: 'Quick',
});
const rangeOptions = [3, 7, 14, 30].map((days) => ({ value: days, label: counted(days, 'day') }));
const categories = optionsFrom<NotificationCategory>({
  alarm: 'Alarms',
  warning: 'Warnings',
  early_warning: 'Early warnings',
  stale: 'Stale sensors',
  work: 'Work assigned to me',
});

export function PreferencesScreen() {
  const { commands } = useSession();
  const { settings } = useMe();
  const save = (edit: Partial<UserSettings>) => commands.queue(updateMySettings, edit);

  function setNotified(category: NotificationCategory, isOn: boolean) {
    const others = settings.muted_categories.filter((muted) => muted !== category);
    return save({ muted_categories: isOn ? others : [...others, category] });
  }

  return (
    <Screen narrow title="Settings">
      <Card gap="lg">
        <ChoiceBox
          label="Units"
          options={unitOptions}
          value={settings.units}
          onChange={(units) => save({ units })}
        />
        <ChoiceBox
          label="Default form mode"
          hint="Quick shows only required fields and those last out of limits."
          options={modeOptions}
          value={settings.default_form_mode}
          onChange={(default_form_mode) => save({ default_form_mode })}
        />
        <ChoiceBox
          label="Offline data range"
          hint="How much of each trend this device keeps."
          options={rangeOptions}
          value={settings.offline_days}
          onChange={(offline_days) => save({ offline_days })}
        />
      </Card>
      <Section title="Notify me of">
        <Card gap="none">
          {categories.map(({ value, label }) => (
            <CheckBox
              key={value}
              label={label}
              value={!settings.muted_categories.includes(value)}
              onChange={(isOn) => setNotified(value, isOn)}
            />
          ))}
          <Hint>Every alert still shows in the list, whatever is turned off here.</Hint>
        </Card>
      </Section>
      <settingsSlot.Fills />
    </Screen>
  );
}
