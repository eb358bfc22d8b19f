/** The parts of the charts on the screen in front. */
export const part = (page, name) => page.getByTestId(name).filter({ visible: true });

export const chart = (page) => page.getByRole('img', { name: /^Trend of / });

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Posts `[hours ago, value]` pairs from a point's sensor. */
export const postHistory = (server, { gateway, message }, readings) =>
  gateway.post(
    '/ingest',
    readings.map(([hoursAgo, value]) => message(value, server.now(-hoursAgo * 3_600_000))),
  );

/** Keeps notification cards from covering the screen. Muting never hides an alert from a list. */
export async function muted(person) {
  await person.patch('/api/me/settings', { muted_categories: ['alarm', 'warning', 'stale'] });
  return person;
}
