import { headers } from '@icm/domain/api/protocol';

export const temperature = {
  key: 'temp',
  label: 'Bearing temperature',
  kind: 'number',
  required: true,
  point_name: 'Bearing temperature',
};

/** The header with which a phone says when something was done. */
export const doneAt = (time) => ({ [headers.actionTime]: time });

/** A route of pumps P101, P102 and so on, with one form. Each warns at 60 and alarms at 80. */
export async function addRoute(plant, { fields = [temperature] as object[], pumps = 1 } = {}) {
  const [assets, points] = [[], []];
  for (let number = 101; number <= 100 + pumps; number++) {
    const asset = await plant.addAsset({ name: `Pump P-${number}`, tag: `P${number}` });
    assets.push(asset);
    points.push(await plant.addPoint({ asset_id: asset.id }));
  }
  const form = await plant.planner.post('/api/form-templates', { name: 'Pump check', fields });
  const route = await plant.planner.post('/api/routes', {
    name: 'Pump house',
    stops: assets.map(({ id }) => ({ asset_id: id, form_template_id: form.id })),
  });
  return { assets, points, form, route };
}

/** The same route, due each day at 08:00 with an hour's window. `round` is the first. */
export async function addRound(plant, { fields = undefined, pumps = undefined, ...timing } = {}) {
  const built = await addRoute(plant, { fields, pumps });
  const schedule = await plant.planner.post('/api/round-schedules', {
    route_id: built.route.id,
    rrule: 'FREQ=DAILY;BYHOUR=8',
    due_window_min: 60,
    assignee_id: plant.operator.id,
    ...timing,
  });
  const listRounds = () => plant.planner.list(`/api/rounds?schedule_id=${schedule.id}`);
  const rounds = await listRounds();
  const path = `/api/rounds/${rounds[0]?.id}`;

  /** A submission's body, from the answers at each stop in turn. */
  const answering = (...answers) => ({
    stops: answers.map((atStop, index) => ({
      stop_id: built.route.stops[index].id,
      answers: atStop,
    })),
  });
  return { ...built, schedule, rounds, round: rounds[0], path, listRounds, answering };
}
