import { pauseRoundSchedule, resumeRoundSchedule } from '@icm/domain/round-schedules/commands';
import type { RoundSchedule } from '@icm/domain/round-schedules/round-schedule';
import { toInstant } from '@icm/domain/time/durations';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { DateTimeField, TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { useNow, useSiteTime } from '../../session/hooks';
import { Button } from '../../ui/button';

/** Gives words for a schedule's present or coming pause, or null if it has none. */
export function usePauseWords() {
  const [now, siteTime] = [toInstant(useNow()), useSiteTime()];
  return ({ paused_from: from, paused_until: until, pause_reason }: RoundSchedule) => {
    if (!from || (until && until <= now)) return null;
    return `Paused from ${siteTime(from)}${until ? ` until ${siteTime(until)}` : ''}: ${pause_reason}`;
  };
}

interface Props {
  schedules: readonly RoundSchedule[];
}

function PauseDialog({ schedules, onClose }: Props & { onClose: () => void }) {
  const { commands } = useSession();
  const blank = { id: schedules[0]?.id, reason: '', from: null, until: null };
  const form = useCommandForm(pauseRoundSchedule, blank, async (pause) => {
    for (const { id } of schedules) {
      await commands.submit(
        pauseRoundSchedule,
        { ...pause, id },
        `Pause schedule: ${pause.reason}`,
      );
    }
  });
  return (
    <FormDialog form={form} title="Pause for a shutdown" saveLabel="Pause" onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="Rounds due in the pause are left out, and do not count as missed."
      />
      <DateTimeField form={form} name="from" label="From" noneLabel="Now" defaultTime="00:00" />
      <DateTimeField
        form={form}
        name="until"
        label="Until"
        noneLabel="Someone resumes it"
        defaultTime="00:00"
      />
    </FormDialog>
  );
}

/** Pauses these schedules, or resumes them once they all have a pause. */
export function PauseButton({ schedules, noun }: Props & { noun: string }) {
  const { commands } = useSession();
  const [isAsking, setAsking] = useState(false);
  const arePaused = schedules.every(usePauseWords());

  async function resume() {
    for (const { id } of schedules)
      await commands.submit(resumeRoundSchedule, { id }, 'Resume schedule');
  }

  return (
    <>
      {arePaused ? (
        <Button label={`Resume ${noun}`} icon={Play} onPress={resume} />
      ) : (
        <Button label={`Pause ${noun}`} icon={Pause} onPress={() => setAsking(true)} />
      )}
      {isAsking && <PauseDialog schedules={schedules} onClose={() => setAsking(false)} />}
    </>
  );
}
