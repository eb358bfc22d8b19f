import type { FailureMode } from '@icm/domain/work-orders/failure-modes';
import type { Picture } from './photos';

// Invented jobs for an invented water works.

export interface Job {
  title: string;
  estimated_min: number;
  steps: string[];
  /** Quantities by part number. */
  uses?: Record<string, number>;
}

const isolate = 'Isolate, lock and tag';
const handBack = 'Remove the locks and test run';

export const routines: (Job & { tags: RegExp; interval_days?: number; interval_hours?: number })[] =
  [
    {
      tags: /^P[15]/,
      title: 'Grease motor bearings',
      interval_days: 30,
      estimated_min: 30,
      steps: [
        'Wipe the grease nipples',
        'Give each bearing six strokes',
        'Listen for rough running',
      ],
      uses: { 'GRS-EP2': 1 },
    },
    {
      tags: /^P1/,
      title: 'Change bearing oil',
      interval_hours: 1000,
      interval_days: 180,
      estimated_min: 60,
      steps: [isolate, 'Drain the oil and look for metal', 'Refill to the sight glass', handBack],
      uses: { 'OIL-VG68': 2.5 },
    },
    {
      tags: /^B2/,
      title: 'Service the blower',
      interval_hours: 750,
      estimated_min: 90,
      steps: [isolate, 'Change the air filter', 'Check the belt tension', handBack],
      uses: { 'FLT-AIR': 1 },
    },
    {
      tags: /^DP4.[12]/,
      title: 'Calibrate the dose rate',
      interval_days: 28,
      estimated_min: 45,
      steps: ['Fill the calibration column', 'Time the drawdown', 'Adjust the stroke'],
    },
    {
      tags: /^G/,
      title: 'Test run on load',
      interval_days: 14,
      estimated_min: 60,
      steps: ['Check oil, coolant and fuel', 'Run on load for 30 minutes', 'Return to automatic'],
    },
  ];

export interface Repair extends Job {
  failure_mode: FailureMode;
  /** What the operator who reports it writes, and what is found. */
  symptom: string;
  picture?: Picture;
  finding: string;
}

export const repairs = {
  seal: {
    picture: 'leak',
    title: 'Mechanical seal is leaking',
    symptom: 'A steady stream from the drive end. The floor drain is keeping up.',
    finding: 'Seal faces were scored by grit. Fitted a new seal and flushed the line.',
    failure_mode: 'ELP',
    estimated_min: 180,
    steps: [isolate, 'Drain the casing', 'Replace the seal', handBack],
    uses: { 'SEAL-45': 1, 'GSK-150': 2 },
  },
  bearing: {
    title: 'Drive-end bearing is rough',
    symptom: 'A growl that rises with speed. The housing is warm to the hand.',
    finding: 'The outer race was pitted. Replaced both bearings and realigned.',
    failure_mode: 'VIB',
    estimated_min: 240,
    steps: [isolate, 'Split the coupling', 'Replace both bearings', 'Align the shafts', handBack],
    uses: { 'BRG-6309': 2, 'CPL-ELEM': 1 },
  },
  belt: {
    picture: 'belt',
    title: 'Belts squeal on starting',
    symptom: 'Black dust under the guard, and a smell of hot rubber.',
    finding: 'Belts were glazed. Fitted a matched pair and tensioned them.',
    failure_mode: 'NOI',
    estimated_min: 60,
    steps: [isolate, 'Replace the belts as a set', handBack],
    uses: { 'BELT-SPB': 2 },
  },
  diaphragm: {
    title: 'Dose rate keeps falling',
    symptom: 'It needs more stroke every shift to hold the residual.',
    finding: 'A pinhole in the diaphragm. Fitted a kit and recalibrated.',
    failure_mode: 'LOO',
    estimated_min: 90,
    steps: [isolate, 'Flush the head with water', 'Fit the diaphragm kit', handBack],
    uses: { 'DIA-KIT': 1 },
  },
  blockage: {
    title: 'Trips on overload',
    symptom: 'Tripped twice this shift. It resets, then trips within a minute.',
    finding: 'Rags were wound round the shaft. Cleared them; no damage.',
    failure_mode: 'PLU',
    estimated_min: 60,
    steps: [isolate, 'Clear the blockage', handBack],
  },
} satisfies Record<string, Repair>;

/** Past failures, by days before the present. P-601 is the bad actor. */
export const failures: [daysAgo: number, tag: string, repair: keyof typeof repairs][] = [
  [84, 'P601', 'blockage'],
  [77, 'P503', 'seal'],
  [69, 'B201', 'belt'],
  [61, 'P601', 'blockage'],
  [55, 'DP412', 'diaphragm'],
  [47, 'P104', 'bearing'],
  [40, 'P601', 'seal'],
  [33, 'SC202', 'blockage'],
  [26, 'P503', 'seal'],
  [22, 'P601', 'blockage'],
  [17, 'DP401', 'diaphragm'],
  [12, 'B203', 'belt'],
  [9, 'P601', 'blockage'],
  [5, 'P302', 'bearing'],
  [3, 'P601', 'blockage'],
];
