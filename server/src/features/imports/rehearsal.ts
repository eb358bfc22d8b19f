import type { RowError } from '@icm/domain/imports/report';
import { chunksOf } from '@icm/domain/lists/chunks';
import { fileRefused, rowError } from '@icm/domain/problems/imports';
import type { SiteAccess } from '../../db/database';
import { mostErrors } from './findings';
import { placeIn, type Plan } from './plan';
import type { RecordKind } from './record-kind';
import type { Sheet } from './sheet';
import { isObjection } from './writes';

const editsPerTrial = 100;

/** Thrown to roll a trial back. */
class TrialPassed extends Error {}

/** The objection, if another feature's rule refuses one of these edits. */
const objectionTo = (access: SiteAccess, { collection }: RecordKind, edits: Plan['edits']) =>
  access
    .write(async (site) => {
      await site.updateMany(
        collection,
        edits.map(({ patch }) => patch),
      );
      throw new TrialPassed();
    })
    .catch((error: unknown) => {
      if (error instanceof TrialPassed) return undefined;
      if (isObjection(error)) return error;
      throw error;
    });

/**
 * Refuses a plan with edits that other features object to. Their rules run only inside a write, so
 * the edits are tried in short writes that are rolled back, and halved to find the rows at fault.
 */
export async function rehearse(access: SiteAccess, sheet: Sheet, { edits, report }: Plan) {
  const { kind } = sheet;
  const errors: RowError[] = [];
  async function search(suspects: Plan['edits'], size: number) {
    for (const chunk of chunksOf(suspects, size)) {
      const objection = errors.length < mostErrors && (await objectionTo(access, kind, chunk));
      if (!objection) continue;
      const [edit, other] = chunk;
      const field = objection.document.errors[0]?.field;
      if (edit && !other) errors.push(rowError(objection.message, placeIn(sheet, edit, [field])));
      else await search(chunk, Math.ceil(chunk.length / 2));
    }
  }
  const guarded = edits.filter(({ patch }) => kind.guarded?.some((field) => field in patch));
  await search(guarded, editsPerTrial);
  if (errors.length === 0) return;

  throw fileRefused({
    ...report,
    errors,
    refused: errors.length,
    updated: report.updated - errors.length,
    examples: report.examples.filter(({ row }) => !errors.some((error) => error.row === row)),
  });
}
