async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragWithMouse(page, source, target) {
  await source.hover();
  const { x, y } = await centreOf(target);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 6 });
  await page.mouse.up();
}

/** Takes hold of the grip that follows `source`. Open the page with `{ hasTouch: true }`. */
export async function holdWithFinger(page, source) {
  await source.scrollIntoViewIfNeeded();
  let at = await centreOf(source.locator('xpath=following-sibling::*').locator('svg'));
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', at);
  return {
    async moveTo(target) {
      const [from, to] = [at, await centreOf(target)];
      for (const part of [0.25, 0.5, 0.75, 1]) {
        at = { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part };
        await touch('touchMove', at);
      }
    },
    lift: () => touch('touchEnd'),
  };
}

export async function dragWithFinger(page, source, target) {
  const finger = await holdWithFinger(page, source);
  await finger.moveTo(target);
  await finger.lift();
}
