import { getLive, record, send, stream } from '../acceptance/flows';
import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';

/** Visits all thirteen screens, the Demo panel and a dialog, and calls `inspect` on each. */
async function tour(app, inspect) {
  await app.launch();
  await inspect('Onboarding');
  await app.press('Get started');
  await inspect('Onboarding permissions');
  await getLive(app, { name: 'Maria de los Angeles Fernandez', health: true });
  await app.demo('setHealthMode', 'refuse');
  await record(app, [4], [3, { spo2: 86, pviConf: 'low' }]);
  await send(app, { pviConf: 'low', pr: 110, spo2: 100 });
  await inspect('Live');

  await app.press('View');
  await app.has('chart-spo2', 1);
  await inspect('Session Detail');
  await app.press('Delete');
  await inspect('Dialog');
  await app.press('Cancel');
  await app.press('Share');
  await app.choose('Text and chart');
  await inspect('Share Composer');
  await app.press('Back');
  await app.press('Back');

  for (const entry of ['Thresholds', 'Parameter Info', 'Demo', /^Connected/]) {
    await send(app);
    await app.press(entry);
    await app.wait(1000);
    await inspect(entry.source ? 'Device Pairing' : entry);
    await app.press('Back');
  }
  await app.press('Recovery Test');
  await send(app);
  await app.press('Start');
  await inspect('Recovery Test');
  await stream(app, 65);
  await app.sees('Saved to History');
  await inspect('Recovery result');
  await app.press('Back');

  await app.wait(600);
  await app.press(/^(Start Recording|Record)$/);
  await send(app, { spo2: 88, pr: 230, pi: 0.25, rrp: 30, pvi: 100 });
  await inspect('Live with alarms');
  for (const tab of ['History', 'Trends', 'Settings', 'Profiles']) {
    await app.tab(tab);
    await expect(app.page.getByRole('progressbar')).toHaveCount(0);
    await inspect(tab);
  }
  await app.press(/^Edit Maria/);
  await inspect('Profile Edit');
  await app.demo('play', 'emptyScan');
  await app.press(/Sensor disconnected/);
  await inspect('Live with an offer');
}

/** Set SCREENSHOTS to a folder to keep a picture of each stop. */
async function faultsOnTour(app, find) {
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
    test('axe finds no violation on any screen', async ({ app, page }) => {
      await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
      const violations = () =>
        page.evaluate(async () =>
          (await globalThis.axe.run()).violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
          ),
        );
      expect(await faultsOnTour(app, violations)).toEqual([]);
    });
  });
}

for (const percent of [100, 200]) {
  test.describe(`320 × 568 with text at ${percent}%`, () => {
    test.use({ viewport: { width: 320, height: 568 } });
    test('nothing is clipped or overlaps, and targets are 44 points', async ({ app, page, context }) => {
      const browser = await context.newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
      expect(await faultsOnTour(app, () => page.evaluate(layoutFaults))).toEqual([]);
    });
  });
}
