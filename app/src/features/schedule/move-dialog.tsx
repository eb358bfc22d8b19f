import { dueAtOn, type Entry } from '@icm/domain/schedule/week';
import { useState } from 'react';
import { DateTimeBox } from '../../forms/date-boxes';
import { useGo } from '../../navigation/go';
import { useTimezone } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { PersonPicker } from '../users/people';
import { DayBox } from '../work-orders/order-fields';
import { useEntryWords } from './entry-words';
import { planOf, type Plan } from './use-moves';

interface Props {
  entry: Entry;
  onMove: (entry: Entry, plan: Plan) => Promise<void>;
  onClose: () => void;
}

/** Does whatever dragging does, with a keyboard or single taps. */
export function MoveDialog({ entry, onMove, onClose }: Props) {
  const go = useGo();
  const { title, detail, address } = useEntryWords()(entry);
  const [plan, setPlan] = useState(planOf(entry, useTimezone()));
  const due = {
    label: 'Due',
    value: plan.due_at,
    onChange: (due_at: string | null) => setPlan({ ...plan, due_at }),
  };

  function open() {
    onClose();
    go.to(address);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Hint>{detail}</Hint>
      <PersonPicker
        label="Assignee"
        noneLabel="Unassigned"
        value={plan.assignee_id}
        onChange={(assignee_id) => setPlan({ ...plan, assignee_id })}
      />
      {entry.kind === 'round' ? (
        <DateTimeBox {...due} />
      ) : (
        <DayBox {...due} momentOf={(date, timezone) => dueAtOn(entry, date, timezone)} />
      )}
      <Columns>
        <Button label="Open" onPress={open} />
        <Button
          kind="primary"
          label={entry.kind === 'coming' ? 'Make order' : 'Move'}
          onPress={() => onMove(entry, plan).then(onClose)}
        />
      </Columns>
    </Dialog>
  );
}
