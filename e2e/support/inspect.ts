import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { desk, phone } from './fixtures';

const wcag = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/**
 * Checks the screen against WCAG 2.2 AA. With SCREENSHOTS set to a folder, it also saves pictures
 * of it at phone and desk size, light and dark.
 */
export async function inspect(page, name) {
  // A toast fades through every contrast, and on a phone a notice lies over the header.
  await expect(page.locator('[data-sonner-toast]')).toHaveCount(0);
  if (page.viewportSize().width < desk.width) {
    await page
      .getByLabel('Dismiss notification')
      .evaluateAll((all) => all.forEach((one) => one.click()));
  }
  const { violations } = await new AxeBuilder({ page }).withTags(wcag).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, `accessibility of ${name}`).toEqual([]);

  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const original = page.viewportSize();
  for (const [size, viewport] of Object.entries({ phone, desk })) {
    // The other layout would close a dialog that a moved button had opened.
    if (viewport.width !== original.width && (await page.getByRole('dialog').count()) > 0) continue;
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () =>
          new Promise((settled) =>
            requestIdleCallback(() => requestAnimationFrame(settled), { timeout: 1000 }),
          ),
      );
      await page.screenshot({ path: `${folder}/${name}-${size}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(original);
}
