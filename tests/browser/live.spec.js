import { getLive, send } from '../acceptance/flows';
import { expect, test } from './fixtures';

const FIVE_ALARMS = { spo2: 88, pr: 130, pi: 0.25, rrp: 30, pvi: 100 };

test('five alarms on 360 × 640 leave the values and Stop in view, and move nothing', async ({ app, page }) => {
  await getLive(app);
  await app.press('Start Recording');
  await send(app);
  await app.has('card-pvi', 1);
  const fixed = [
    ...Object.keys(FIVE_ALARMS).map((key) => page.getByTestId(`card-${key}`)),
    page.getByRole('img', { name: /pulse wave/i }),
    page.getByRole('button', { name: 'Stop Recording' }),
  ];
  const boxes = () => Promise.all(fixed.map((locator) => locator.boundingBox()));
  const calm = await boxes();

  for (const change of [{ signalOk: false }, { pviConf: 'low', rrpConf: 'low' }, FIVE_ALARMS]) {
    await send(app, change);
    await app.wait(50);
    expect(await boxes()).toEqual(calm);
  }
  await send(app, FIVE_ALARMS);
  const list = page.getByTestId('alarm-banner').getByText(/SpO2.*PR.*PI.*RRp.*PVI/);
  for (const locator of [list, ...fixed]) await expect(locator).toBeInViewport({ ratio: 0.99 });
});

test('a screen reader hears an alarm once, when it comes on', async ({ app, page }) => {
  await getLive(app);
  await page.evaluate(() => {
    const region = document.querySelector('[aria-live=assertive]');
    globalThis.heard = [];
    new MutationObserver(() => globalThis.heard.push(region.textContent)).observe(region, { childList: true });
  });
  for (const change of [{ spo2: 88 }, { spo2: 87 }, { spo2: 86, pr: 130 }, {}]) await send(app, change);
  expect(await page.evaluate(() => globalThis.heard)).toEqual(['SpO2 88 below 90', 'PR 130 above 120']);
});

test.describe('in real time', () => {
  test.use({ realTime: true });

  const distinctWaves = (page) =>
    page.evaluate(async () => {
      const waves = new Set();
      for (let look = 0; look < 20; look++) {
        waves.add(document.querySelector('[data-testid=pleth]').getAttribute('d'));
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
      return waves.size;
    });

  test('a reload in mid-recording loses at most two seconds', async ({ app, page }) => {
    await getLive(app, { scenario: 'steady' });
    await app.press('Start Recording');
    await app.shows('elapsed', /^0:1\d$/);
    const seconds = Number((await page.getByTestId('elapsed').textContent()).slice(2));
    await app.relaunch();
    await app.press('Save');
    await app.press('View');
    const samples = Number((await page.getByTestId('session-facts').textContent()).match(/Samples(\d+)/)[1]);
    expect(samples).toBeGreaterThanOrEqual(seconds - 2);
  });

  test('the pleth scrolls, and holds still with reduced motion', async ({ app, page }) => {
    await getLive(app, { scenario: 'steady' });
    await app.wait(2000);
    expect(await distinctWaves(page)).toBeGreaterThan(5);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.wait(300);
    expect(await distinctWaves(page)).toBeLessThan(4);
  });

  test('a second tab says why it cannot open the data, and leaves the first alone', async ({ app, context, urls }) => {
    await getLive(app, { scenario: 'steady' });
    const second = await context.newPage();
    await second.goto(urls.usual);
    await expect(second.getByText(/open in another tab/)).toBeVisible();
    await app.tab('History');
    await app.sees('Sam, 0 sessions');

    await app.page.close();
    await second.getByRole('button', { name: 'Try again' }).click();
    await expect(second.getByRole('heading', { name: 'Live' })).toBeVisible();
  });
});
