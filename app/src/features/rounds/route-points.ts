import { formTemplates } from '@icm/domain/forms/form-template';
import { rounds } from '@icm/domain/rounds/round';
import { isFreeFor } from '@icm/domain/rounds/transitions';
import { routes } from '@icm/domain/routes/route';
import { selectRecord, selectRecords } from '../../store/records';
import type { State } from '../../store/store';
import { resolvedAt } from './new-draft';

/** The points that a person reads on their own rounds and on unassigned ones. */
export function* pointsOnRoutesOf(state: State, userId: string) {
  const theirs = selectRecords(state, rounds).filter((round) => isFreeFor(round, userId));
  for (const routeId of new Set(theirs.map(({ route_id }) => route_id))) {
    for (const stop of selectRecord(state, routes, routeId)?.stops ?? []) {
      const fields = selectRecord(state, formTemplates, stop.form_template_id)?.fields ?? [];
      yield* resolvedAt(state, stop.asset_id, fields).flatMap(({ point }) => point?.id ?? []);
    }
  }
}
