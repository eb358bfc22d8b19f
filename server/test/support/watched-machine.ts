import { signal } from '../../../domain/test/support/signals';

/** The rows that fit between the first invented reading and the start of the tests. */
export const rowsUntilNow = 1080;

/** A week at about 2, with wear that has lately taken it to 3.7. */
export const wearing = signal(
  rowsUntilNow,
  (row) => 2 + 1.7 * Math.exp((row - rowsUntilNow) / 170),
);

export const messagesOf = (series) =>
  Object.entries(series)
    .flatMap(([channel, samples]) => samples.map((sample) => ({ channel, ...sample })))
    .sort((a, b) => a.at - b.at);

/** An asset with a sensor on each of some points, which have no limits unless given. */
export async function watchedMachine(server, plant, pointFields, assetFields = {}) {
  const [asset, gateway] = [await plant.addAsset(assetFields), await plant.addGateway()];
  const points = {};
  for (const [name, fields] of Object.entries(pointFields)) {
    const plain = { name, unit: 'mm/s', high_warn: null, high_alarm: null };
    points[name] = await plant.addPoint({ asset_id: asset.id, ...plain, ...fields });
    await plant.addSensor({ point_id: points[name].id, device_id: asset.tag, channel: name });
  }
  const post = (messages) =>
    gateway.post(
      '/ingest',
      messages.map(({ at, ...rest }) => ({ device_id: asset.tag, ts: new Date(at), ...rest })),
    );

  return {
    asset,
    points,
    post,
    /** Posts each point's samples, and runs the analysis. */
    async feed(series) {
      await post(messagesOf(series));
      await server.sweep('analysis');
    },
    adjust: (fields) => plant.planner.patch(`/api/assets/${asset.id}/baseline`, fields),
    learning: () => plant.operator.get(`/api/assets/${asset.id}/learning`),
    warnings: () => plant.operator.list(`/api/alerts?asset_id=${asset.id}&kind=early_warning`),
    forecasts: () => plant.operator.list(`/api/forecasts?asset_id=${asset.id}`),
  };
}
