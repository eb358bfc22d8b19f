import { groupBy } from '../lists/group-by';
import { inWords } from '../text/in-words';
import type { AuditEntry } from './audit-log';

export interface Change {
  label: string;
  from: unknown;
  to: unknown;
}

/** Everything that one write did to one record. */
export interface AuditedAct extends Omit<AuditEntry, 'changes' | 'overruled'> {
  changes: Change[];
  overruled: Omit<Change, 'from'>[];
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isTable = (value: unknown): value is object[] =>
  Array.isArray(value) && value.every(isRecord);

const labelOf = (field: string) => inWords(field.replace(/^acked_/, 'acknowledged_'));

const asText = (value: unknown) => JSON.stringify(value ?? null).replace(/^(\[]|{})$/, 'null');

/** Only what differs: one quantity, say, and not every line of the order before and after. */
function differences(label: string, from: unknown, to: unknown): Change[] {
  if (asText(from) === asText(to)) return [];
  if (isTable(from) && isTable(to) && from.length === to.length) {
    return to.flatMap((row, index) => differences(`${label} ${index + 1}`, from[index], row));
  }
  if (!isRecord(from) || !isRecord(to)) return [{ label, from: from ?? null, to: to ?? null }];
  return Object.keys({ ...from, ...to })
    .filter((field) => field !== 'id')
    .flatMap((field) => differences(`${label} › ${inWords(field)}`, from[field], to[field]));
}

export function actsIn(entries: AuditEntry[]): AuditedAct[] {
  const byAct = groupBy(entries, ({ id, at, user_id, action, record_id }) =>
    [at, user_id, action, record_id ?? id].join(),
  );
  return [...byAct.values()].map((parts) => ({
    ...(parts.find(({ record_name }) => record_name) ?? (parts[0] as AuditEntry)),
    changes: parts
      .flatMap(({ changes }) => Object.entries(changes))
      .flatMap(([field, { from, to }]) => differences(labelOf(field), from, to)),
    overruled: parts
      .flatMap(({ overruled }) => Object.entries(overruled ?? {}))
      .map(([field, to]) => ({ label: labelOf(field), to })),
  }));
}

/** The actions whose names do not read as words. */
export const actionNames: Record<string, string> = {
  'alerts.ack': 'Acknowledge alert',
  'alerts.ack_many': 'Acknowledge alert',
  'invites.delete': 'Revoke invite',
  'programs.generate': 'Generate work orders',
  'work_orders.parts': 'Change parts',
  'work_orders.tick': 'Tick step',
};

/** `work_orders.close` is "Close work order", and `users.reset_password` "Reset password". */
export function actionInWords({ action }: Pick<AuditEntry, 'action'>): string {
  const [nouns = '', verb = ''] = action.split('.');
  return (
    actionNames[action] ?? inWords(verb.includes('_') ? verb : `${verb}_${nouns.replace(/s$/, '')}`)
  );
}
