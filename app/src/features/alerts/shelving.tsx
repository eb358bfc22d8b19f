import type { Alert } from '@icm/domain/alerts/alert';
import { shelveAlert, unshelveAlert } from '@icm/domain/alerts/commands';
import { isShelved } from '@icm/domain/alerts/status';
import { day, formatDuration, hour, toInstant } from '@icm/domain/time/durations';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ViewStyle } from 'react-native';
import { DateTimeField, TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { useNow, useSiteTime } from '../../session/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceBox } from '../../ui/inputs/picker';
import { Text } from '../../ui/text';
import { useUserName } from '../users/people';

const aShift = 8 * hour;
const usualLengths = [2 * hour, aShift, day, 7 * day];

function ShelveDialog({ alert, onClose }: { alert: Alert; onClose: () => void }) {
  const { commands, link } = useSession();
  const [openedAt] = useState(() => link.now());
  const endAfter = (length: number) => toInstant(openedAt + length);
  const form = useCommandForm(
    shelveAlert,
    { id: alert.id, reason: '', until: endAfter(aShift) },
    (input) => commands.submit(shelveAlert, input),
  );
  return (
    <FormDialog form={form} title="Shelve alert" saveLabel="Shelve" onClose={onClose}>
      <Text>
        It stays in the list, but nobody is notified of it, even if it gets worse. If it is still
        active at the end, everyone is told again.
      </Text>
      <TextField form={form} name="reason" label="Reason" placeholder="Probe is loose" />
      <ChoiceBox
        label="For"
        options={usualLengths.map((length) => ({
          value: endAfter(length),
          label: formatDuration(length),
        }))}
        value={useWatch({ control: form.control, name: 'until' })}
        onChange={(until) => form.setValue('until', until, { shouldValidate: true })}
      />
      <DateTimeField form={form} name="until" label="Until" />
    </FormDialog>
  );
}

export function ShelveButton({ alert, style }: { alert: Alert; style: ViewStyle }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {!isShelved(alert, useNow()) && (
        <Button label="Shelve" icon={BellOff} onPress={() => setOpen(true)} style={style} />
      )}
      {isOpen && <ShelveDialog alert={alert} onClose={() => setOpen(false)} />}
    </>
  );
}

export function ShelvedBanner({ alert }: { alert: Alert }) {
  const [{ commands }, siteTime, nameOf] = [useSession(), useSiteTime(), useUserName()];
  const { id, shelved_until, shelved_by, shelve_reason } = alert;
  if (!isShelved(alert, useNow()) || !shelved_until) return null;
  const by = nameOf(shelved_by) ?? 'someone';
  return (
    <Banner message={`Shelved by ${by} until ${siteTime(shelved_until)}: ${shelve_reason}`}>
      <Button label="End shelving" onPress={() => commands.queue(unshelveAlert, { id })} />
    </Banner>
  );
}
