import { assetFields, assets } from '@icm/domain/assets/asset';
import type { PartUse } from '@icm/domain/parts/part';
import { points } from '@icm/domain/points/point';
import type { z } from 'zod';
import { CellError, quoted, textOf, type Cell } from '../../tables/rows';
import { nameKey, nextId, type Directory } from './directory';
import { linesIn, type Codec, type Field } from './field';
import type { Pass } from './job';
import { newRecords, type Draft } from './record-kind';

export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const { data, error } = schema.safeParse(value);
  if (error) throw new CellError(error.issues[0]?.message ?? error.message);
  return data;
}

/** For a name that no asset has. It is offered for creation, or created if that was asked for. */
export function missingAsset(name: string, { options, directory, findings }: Pass): string {
  const tag = checked(assetFields.shape.tag, name);
  findings.missingAssets.set(nameKey(tag), tag);
  if (!options.create_assets)
    throw new CellError(`No asset has the tag, name or id ${quoted(tag)}.`);
  const asset = { id: nextId(), tag, name: tag };
  directory.assets.add(asset);
  directory.newAssets.push(asset);
  return asset.id;
}

export function assetIn(cell: Cell, pass: Pass): string {
  const name = textOf(cell);
  return pass.directory.assets.find(name)?.id ?? missingAsset(name, pass);
}

export const missingRecords = ({ newAssets, newPoints }: Directory) => [
  newRecords(
    assets,
    newAssets.map((asset) => ({ ...asset, attributes: {} })),
  ),
  newRecords(points, newPoints),
];

export const tagOf = (id: string, directory: Directory) => directory.assets.get(id)?.tag;

export const assetField: Field = {
  codec: { read: assetIn, write: tagOf },
  key: 'asset_id',
  isRequired: true,
  also: 'asset_id, asset_tag',
  like: 'assetnum, asset number, asset no, asset code, equipment, equipment id, equipment no, tag, asset name, machine, functional location',
};

const person: Codec<string> = {
  read(cell, { directory, findings }) {
    const found = directory.people.find(textOf(cell));
    if (!found) findings.note(`${quoted(cell)} is not on this site, so their work is unassigned.`);
    return found?.id;
  },
  write: (id, { people }) => people.get(id)?.username,
};

export const assigneeField: Field = {
  codec: person,
  key: 'assignee_id',
  also: 'assignee_id',
  like: 'primary worker, assigned to, technician, lead',
};

function usesIn(cell: Cell) {
  return linesIn(cell).map((line) => {
    const [, qty = '1', part = line] = /^([\d.,]+) ?[x×] (.+)$/i.exec(line) ?? [];
    return { qty, part };
  });
}

/** A line for each part, such as "2 × Seal kit". One that is not in the catalogue stays as text. */
export const partLines: Codec<PartUse[]> = {
  survey: (cell, cells) => usesIn(cell).map(({ qty }) => cells.number(qty)),
  read: (cell, { cells, directory }) =>
    usesIn(cell).map(({ qty, part }) => {
      const known = directory.parts.find(part);
      return { part: known?.name ?? part, qty: cells.number(qty), part_id: known?.id ?? null };
    }),
  write(uses, { parts }) {
    const nameOf = ({ part, part_id }: PartUse) => {
      const known = parts.get(part_id ?? '');
      const isShared = parts.named(part, 'name').length > 1;
      return known && isShared ? (known.part_number ?? known.id) : part;
    };
    return uses.map((use) => `${use.qty} × ${nameOf(use)}`).join('\n');
  },
};

/** For records that no command can move to another asset. */
export function checkStaysOnAsset({ values, existing }: Draft<{ asset_id: string }>) {
  if (!existing || (values.asset_id ?? existing.asset_id) === existing.asset_id) return;
  throw new CellError(
    'This cannot move to another asset. Clear its id to add a copy there.',
    'asset',
  );
}
