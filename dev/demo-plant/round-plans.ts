import type { InputOf } from '@icm/domain/api/endpoint';
import type { createFormTemplate } from '@icm/domain/forms/commands';
import { pointsByType } from './water-works';

type NewField = InputOf<typeof createFormTemplate>['fields'][number];

const leakChecks = (label: string): NewField[] => [
  { key: 'leak', label, kind: 'checkbox', abnormal: [true], asked_when_stopped: true },
  {
    key: 'leak_photo',
    label: 'Photo of the leak',
    kind: 'photo',
    shown_when: { key: 'leak', test: 'is', value: true },
  },
];

const choice = (key: string, label: string, options: string[], guidance?: string): NewField => ({
  key,
  label,
  kind: 'choice',
  options,
  abnormal: options.slice(1),
  guidance,
});

const gearbox = choice('gearbox', 'Gearbox', ['Quiet', 'Noisy', 'Hot']);

const checksByType: Record<string, NewField[]> = {
  Pump: [
    ...leakChecks('Gland leaking?'),
    choice(
      'oil',
      'Oil level',
      ['Normal', 'Low', 'Milky'],
      'Read the sight glass at the drive end.',
    ),
  ],
  Blower: [choice('belts', 'Drive belts', ['Good', 'Slack', 'Frayed'])],
  Mixer: [gearbox],
  Scraper: [gearbox],
  Screen: [choice('rake', 'Rake', ['Clear', 'Fouled', 'Jammed'])],
  Filter: [choice('bed', 'Bed surface', ['Even', 'Cracked', 'Mudballs'])],
  'Dosing pump': leakChecks('Leak at the pump head?'),
  Tank: leakChecks('Liquid in the bund?'),
  Generator: [
    choice('selector', 'Selector switch', ['Auto', 'Manual', 'Off']),
    { key: 'notes', label: 'Test run notes', kind: 'text' },
  ],
};

/** One form for each type of machine. Only its first number is required, which suits Quick mode. */
export const formPlans = Object.entries(checksByType).map(([type, checks]) => {
  const numbers = (pointsByType[type] ?? []).map(({ name }, index): NewField => ({
    key: name.toLowerCase().replace(/\W+/g, '_'),
    label: name,
    kind: 'number',
    required: index === 0,
    point_name: name,
  }));
  return { type, name: `${type} check`, fields: [...numbers, ...checks] };
});

export interface RoutePlan {
  name: string;
  tags: RegExp;
  rrule: string;
  due_window_min: number;
  /** Which of the three operators walks it. */
  walker: 0 | 1 | 2;
  isLeftToClaim?: boolean;
  /** How long before the present its schedule was added, if not at the plant's start. */
  addedDaysAgo?: number;
}

export const routePlans: RoutePlan[] = [
  {
    name: 'Intake and screens',
    tags: /^[SP]1/,
    rrule: 'FREQ=DAILY;BYHOUR=8',
    due_window_min: 120,
    walker: 0,
  },
  {
    name: 'Filter gallery',
    tags: /^F3/,
    rrule: 'FREQ=DAILY;INTERVAL=2;BYHOUR=14',
    due_window_min: 90,
    walker: 1,
  },
  {
    name: 'Chemical dosing',
    tags: /^(DP|T)4/,
    rrule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR;BYHOUR=22',
    due_window_min: 120,
    walker: 2,
  },
  {
    name: 'Standby power',
    tags: /^[GT]5/,
    rrule: 'FREQ=WEEKLY;BYDAY=TU,SA;BYHOUR=10',
    due_window_min: 480,
    walker: 2,
    isLeftToClaim: true,
  },
  {
    name: 'Clarifiers and backwash',
    tags: /^((M|SC)2|[PBT]3)/,
    rrule: 'FREQ=WEEKLY;BYDAY=MO,TH;BYHOUR=11',
    due_window_min: 180,
    walker: 1,
    addedDaysAgo: 35,
  },
  {
    name: 'Sludge plant',
    tags: /^(SC|T|P|M)6/,
    rrule: 'FREQ=WEEKLY;BYDAY=WE,SU;BYHOUR=15',
    due_window_min: 180,
    walker: 2,
    addedDaysAgo: 35,
  },
  // Its windows join up, so that one of its rounds is open at any hour.
  {
    name: 'Pump hall',
    tags: /^P5/,
    rrule: 'FREQ=DAILY;BYHOUR=2,6,10,14,18,22',
    due_window_min: 240,
    walker: 0,
    addedDaysAgo: 3,
  },
];
