import { isDeepStrictEqual } from 'node:util';
import type { SiteRecord } from '@icm/domain/api/collection';
import type { Example, ImportReport } from '@icm/domain/imports/report';
import { sql } from 'kysely';
import { valueOf } from '../../db/field-changes';
import type { SiteReader } from '../../db/site-reader';
import { CellError } from '../../tables/rows';
import { Directory, liveRecords } from './directory';
import { exampleOf } from './examples';
import { Findings } from './findings';
import { inTurns, mapInTurns, type Job, type Pass } from './job';
import { matchRecords } from './matching';
import type { Draft, EachDraft, NewRecords, RecordKind } from './record-kind';
import { missingRecords } from './references';
import { draftOf, type Sheet } from './sheet';

/** What a file would do to the site as it was at `version`. */
export interface Plan {
  version: number;
  additions: NewRecords[];
  edits: { row: number; existing: SiteRecord; patch: { id: string } }[];
  report: ImportReport;
}

const mostExamples = { additions: 5, edits: 50 };

export const versionFor = (site: SiteReader, { collection, refersTo }: RecordKind) =>
  site.versionOf([collection, ...refersTo]);

/** Where in the file a member of a record came from. */
export function placeIn(
  { kind, mapped }: Sheet,
  { row }: Pick<Draft, 'row'>,
  [key, inner]: (PropertyKey | undefined)[],
) {
  const [field = ''] =
    Object.entries(kind.fields).find(
      ([name, one]) => key && [name, one.key].includes(String(key)),
    ) ?? [];
  const spare = key === kind.spareColumnsGoTo && inner ? String(inner) : null;
  return {
    row,
    field,
    column: mapped.find(({ name }) => name === field)?.column.name ?? spare ?? (field || null),
  };
}

function changesIn(checked: SiteRecord, { values, existing }: Draft): Partial<SiteRecord> {
  const isChanged = ([key, value]: [string, unknown]) =>
    key in values &&
    value !== undefined &&
    !isDeepStrictEqual(value, valueOf(existing ?? null, key));
  return Object.fromEntries(Object.entries(checked).filter(isChanged));
}

async function refuseDeleted(
  site: SiteReader,
  { collection }: RecordKind,
  drafts: Draft[],
  each: EachDraft<SiteRecord>,
) {
  const ids = drafts.flatMap(({ values }) => values.id ?? []);
  if (!collection.keepsDeleted || ids.length === 0) return;
  const found = await site.where(
    collection,
    sql`id = any(${ids}::uuid[]) and deleted_at is not null`,
  );
  const deleted = new Set<string | undefined>(found.map(({ id }) => id));
  await each(({ values }) => {
    if (!deleted.has(values.id)) return;
    throw new CellError(
      `This ${collection.noun} was deleted. Remove the row, or clear its id to add it anew.`,
      'id',
    );
  });
}

export async function planImport(
  site: SiteReader,
  sheet: Sheet,
  { options, call }: Job,
): Promise<Plan> {
  const { kind, cells, spare } = sheet;
  const directory = await Directory.of(site, kind.refersTo);
  const findings = new Findings();
  const pass: Pass = { options, role: call.user.role, now: site.now, cells, directory, findings };
  const unused = spare.filter(({ example }) => example).map(({ name }) => name);
  if (unused.length > 0) {
    findings.note(
      `${kind.spareColumnsGoTo ? 'Kept as attributes' : 'Columns left out'}: ${unused.join(', ')}.`,
    );
  }

  const drafts = await mapInTurns(sheet.rows, (row) => draftOf(row, sheet, pass));
  const each: EachDraft<SiteRecord> = (step, field) =>
    inTurns(drafts, (draft) => {
      draft.isRefused ||= !findings.attempt(
        () => step(draft),
        (key = field) => placeIn(sheet, draft, [key]),
      );
    });

  await refuseDeleted(site, kind, drafts, each);
  await kind.complete?.(each, pass);
  const stored = await (kind.candidates?.(
    site,
    drafts.map(({ values }) => values),
  ) ?? liveRecords(site, kind.collection));
  await matchRecords(kind, each, stored);
  await kind.reconcile?.(each, pass, { stored, drafts });

  const inputs: SiteRecord[] = [];
  const edits: Plan['edits'] = [];
  const examples: Example[] = [];
  let unchanged = 0;
  await each((draft) => {
    const { row, values, existing } = draft;
    // An edit is checked as a whole record, so that rules between fields hold for it too.
    const { data, error } = kind.schema.safeParse({ ...existing, ...values });
    for (const { code, message, path } of error?.issues ?? []) {
      const isBlank = code === 'invalid_type' && valueOf(values, String(path[0])) === null;
      findings.refuse(isBlank ? 'This is required.' : message, placeIn(sheet, draft, path));
    }
    if (error) return;

    const record = data as SiteRecord;
    const changes = existing ? changesIn(record, draft) : record;
    if (Object.keys(changes).length === 0) return (unchanged += 1);
    const isShown = existing
      ? edits.push({ row, existing, patch: { ...changes, id: existing.id } }) <= mostExamples.edits
      : inputs.push(record) <= mostExamples.additions;
    return (
      isShown &&
      examples.push(exampleOf(kind, draft, { ...(existing ?? record), ...changes }, directory))
    );
  });

  const own = await kind.recordsFor?.(inputs, pass, site);
  return {
    version: await versionFor(site, kind),
    additions: missingRecords(directory).concat(
      own ?? { collection: kind.collection, records: inputs },
    ),
    edits,
    report: findings.report({ created: inputs.length, updated: edits.length, unchanged, examples }),
  };
}
