import { subjectsIn } from '../support/subjects';
import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';

// Each tour visits the screens and states of one subject, and calls `inspect` on each.
const TOURS = subjectsIn(__dirname, 'tours');

/** Set SCREENSHOTS to a folder to keep a picture of each stop. */
async function faultsOnTour(tour, app, find) {
  const faults = [];
  await tour(app, async (screen) => {
    const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/${test.info().titlePath[1]}/${screen}.png`;
    if (path) await app.page.screenshot({ path });
    faults.push(...(await find()).map((fault) => `${screen}: ${fault}`));
  });
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });
    for (const [subject, tour] of TOURS)
      test(`${subject}: axe finds no violation`, async ({ app, page }) => {
        await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
        const violations = () =>
          page.evaluate(async () =>
            (await globalThis.axe.run()).violations.flatMap(({ id, nodes }) =>
              nodes.map(({ html }) => `${id} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
            ),
          );
        expect(await faultsOnTour(tour, app, violations)).toEqual([]);
      });
  });
}

for (const percent of [100, 200]) {
  test.describe(`320 × 568 with text at ${percent}%`, () => {
    test.use({ viewport: { width: 320, height: 568 } });
    for (const [subject, tour] of TOURS)
      test(`${subject}: nothing is clipped or overlaps, and targets are 44 points`, async ({ app, page, context }) => {
        const browser = await context.newCDPSession(page);
        await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
        expect(await faultsOnTour(tour, app, () => page.evaluate(layoutFaults))).toEqual([]);
      });
  });
}
