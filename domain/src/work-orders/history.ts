import { formatSiteDate } from '../time/site-time';
import { describeFailureMode, type FailureMode } from './failure-modes';
import type { WorkEvent } from './queries';
import { formatMinutes, priorityNames, workKindNames, workStatusNames } from './wording';
import type { PartLine, Priority, Step, WorkKind, WorkOrder, WorkStatus } from './work-order';

/** Items with the same words are told apart by a count, or a change to one would overrule the other. */
function itemName(noun: string, words: string, id: string, namesakes: { id: string }[]) {
  const earlier = [...namesakes, { id }].findIndex((other) => other.id === id);
  return `${noun} “${words}”${earlier > 0 ? ` (${earlier + 1})` : ''}`;
}

/** The names under which the items of an order's lists go into its history. */
export const historyItems = {
  stepList: 'step list',
  step({ steps }: WorkOrder, { id, text }: Step) {
    const namesakes = steps.filter((other) => other.text === text);
    return itemName('step', text, id, namesakes);
  },
  part({ parts }: WorkOrder, { id, part }: PartLine) {
    const namesakes = parts.filter((other) => other.part === part);
    return itemName('part', part, id, namesakes);
  },
};

export interface Names {
  person: (id: string) => string | undefined;
  asset: (id: string) => string | undefined;
  time: (at: string) => string;
}

type Wording = [label: string, show: (value: never, names: Names) => string | undefined];

const asWritten = (text: string) => text;

const wordings: Record<string, Wording> = {
  status: ['Status', (status: WorkStatus) => workStatusNames[status]],
  title: ['Title', asWritten],
  description: ['Description', asWritten],
  asset_id: ['Asset', (id: string, { asset }) => asset(id)],
  kind: ['Kind', (kind: WorkKind) => workKindNames[kind]],
  priority: ['Priority', (priority: Priority) => priorityNames[priority]],
  assignee_id: ['Assignee', (id: string, { person }) => person(id)],
  due_at: ['Due', (at: string, { time }) => time(at)],
  estimated_min: ['Estimate', formatMinutes],
  downtime_min: ['Downtime', formatMinutes],
  failed_at: ['Failed', (at: string, { time }) => time(at)],
  failure_mode: ['Failure mode', (code: FailureMode) => describeFailureMode(code)],
  close_note: ['Closing note', asWritten],
  cancel_reason: ['Reason', asWritten],
  deferred_until: ['Deferred until', (date: string) => formatSiteDate(date, 'date')],
  [historyItems.stepList]: ['Steps', (texts: string[]) => texts.join('; ') || undefined],
};

function describeChange(field: string, from: unknown, to: unknown, names: Names) {
  if (from === to) return [];
  const [, list, item] = /^(step|part) (“.*)/s.exec(field) ?? [];
  if (list === 'step') return [`${to ? 'Ticked' : 'Unticked'} ${item}`];
  if (list === 'part') return [to ? `Part ${item} × ${to as number}` : `Removed part ${item}`];

  const [label, show] = wordings[field] ?? [];
  if (!show) return [];
  const words = (value: unknown) => (value === null ? null : show(value as never, names)) ?? 'none';
  return [
    `${label}: ${from === null || from === undefined ? '' : `${words(from)} → `}${words(to)}`,
  ];
}

/** A line for each change that a person would care about. Creation and bookkeeping give none. */
export function describeEvent({ changes, overruled }: WorkEvent, names: Names): string[] {
  const isCreation = 'number' in changes;
  if (isCreation) return [];
  return [
    ...Object.entries(changes).flatMap(([field, { from, to }]) =>
      describeChange(field, from, to, names),
    ),
    ...Object.entries(overruled ?? {})
      .flatMap(([field, lost]) => describeChange(field, undefined, lost, names))
      .map((line) => `${line} (not applied: a newer change was kept)`),
  ];
}
