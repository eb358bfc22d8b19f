import { planners, type Roles } from '../api/access';
import { createAsset } from '../assets/commands';
import { createPart } from '../parts/commands';
import { createPoint } from '../points/commands';
import { createProgram } from '../programs/commands';
import { createSensor } from '../sensors/commands';

const kind = (label: string, noun: string, access: Roles, hint: string) => ({
  label,
  noun,
  access,
  hint,
});

/** In an order in which each can refer to those before it. */
export const importKinds = {
  assets: kind(
    'Assets',
    'asset',
    createAsset.access,
    'A row for each asset, with its tag and name. A parent column builds the tree, and spare columns become attributes.',
  ),
  points: kind(
    'Points',
    'point',
    createPoint.access,
    'A row for each thing that you measure, with its asset, name, unit and limits.',
  ),
  sensors: kind(
    'Sensors',
    'sensor',
    createSensor.access,
    'A row for each device or channel, with the point that it feeds and how often it reports.',
  ),
  parts: kind(
    'Parts',
    'part',
    createPart.access,
    'A row for each spare part, with its name, number, stock and price.',
  ),
  programs: kind(
    'Programs',
    'program',
    createProgram.access,
    'A row for each recurring job, with its asset, title and interval.',
  ),
  'work-orders': kind(
    'Work history',
    'work order',
    planners,
    'A row for each job, with its asset, title and date. It uses no stock and notifies no one.',
  ),
  readings: kind(
    'Reading history',
    'reading',
    planners,
    'The time and then a column for each point, or a row for each reading. It raises no alerts.',
  ),
};
export type ImportKind = keyof typeof importKinds;
export type RecordKindName = Exclude<ImportKind, 'readings'>;

export const importKindNames = Object.keys(importKinds) as ImportKind[];

export const forEachKind = <Value>(make: (kind: ImportKind) => Value) =>
  Object.fromEntries(importKindNames.map((name) => [name, make(name)])) as Record<
    ImportKind,
    Value
  >;
