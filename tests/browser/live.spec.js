import { LONG_NAME, getLive, record, send, stream } from '../acceptance/flows';
import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { NOTCH, SMALL, TALL, setPhone } from './phones';

const button = (page, name) => page.getByRole('button', { name, exact: true });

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
  const list = page.getByTestId('alarm-banner').getByText(/SpO2.*Pulse.*PI.*RRp.*PVI/s);
  for (const locator of [list, ...fixed]) await expect(locator).toBeInViewport({ ratio: 0.99 });
});

for (const [viewport, textPercent] of [
  [SMALL, 100],
  [SMALL, 200],
  [TALL, 100],
]) {
  test.describe(`${viewport.width} × ${viewport.height} with text at ${textPercent}%`, () => {
    setPhone({ viewport, textPercent });

    test('any number of alarms stays inside the banner', async ({ app, page }) => {
      await getLive(app);
      const banner = page.getByTestId('alarm-banner');
      const widestFirst = Object.entries({ rrp: 40, pr: 240, pi: 0.25, pvi: 100, spo2: 88 });
      for (let count = 1; count <= widestFirst.length; count++) {
        await send(app, Object.fromEntries(widestFirst.slice(0, count)));
        await expect(banner).toContainText(String(widestFirst[count - 1][1]));
        const [box, text] = await Promise.all([banner, banner.getByText(/limit/)].map((part) => part.boundingBox()));
        expect(text.height).toBeLessThanOrEqual(box.height);
      }
    });

    test('the longest values fit their cards', async ({ app, page }) => {
      await getLive(app);
      await send(app, { spo2: 100, pr: 240, pi: 18.88, pvi: 100 });
      await app.shows('value-pi', /^18\.88$/);
      expect(await page.evaluate(layoutFaults)).toEqual([]);
    });

    test('an offer leaves the values, its cause and Save in view', async ({ app, page }) => {
      await getLive(app, { name: LONG_NAME });
      await app.press(/^(Start Recording|Record)$/);
      await stream(app, 5);
      await app.demo('play', 'bluetoothOff');
      const wanted = [page.getByTestId('value-spo2'), button(page, 'Turn on Bluetooth'), button(page, 'Save')];
      for (const locator of wanted) await expect(locator).toBeInViewport({ ratio: 0.99 });
      await expect(page.getByText(/^Bluetooth is off/).first()).toBeInViewport({ ratio: 0.4 });
    });
  });
}

test.describe('with a notch', () => {
  setPhone({ viewport: TALL, notch: true });

  test('all of Live fits 390 × 844, and a pushed screen keeps its title', async ({ app, page }) => {
    await getLive(app, { name: LONG_NAME });
    await send(app);
    const entries = page.getByTestId('entry-points');
    await expect(entries).toBeInViewport({ ratio: 0.99 });
    expect((await entries.boundingBox()).height).toBeLessThan(2 * 44);
    await app.press('Thresholds');
    expect((await page.getByRole('heading', { name: 'Thresholds' }).boundingBox()).y).toBeGreaterThan(NOTCH.top + 8);
  });
});

test('the result fits 360 × 640, and a problem’s toast hides no live value and no button', async ({ app, page }) => {
  // The toast is then in its place at once.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await getLive(app, { health: true });
  await app.demo('setHealthMode', 'deny');
  await record(app, [5]);
  await expect(page.getByTestId('session-result')).toBeInViewport({ ratio: 0.99 });
  await app.notifies('Saved on this phone only');
  await button(page, 'Done').dispatchEvent('click');
  await send(app);
  const toast = await page.getByTestId('toast').boundingBox();
  const [value, start] = await Promise.all(
    [page.getByTestId('value-pvi'), button(page, 'Start Recording')].map((part) => part.boundingBox()),
  );
  expect(toast.y).toBeGreaterThan(value.y + value.height);
  expect(toast.y + toast.height).toBeLessThan(start.y);
});

test('a screen reader hears an alarm once, when it comes on', async ({ app, page }) => {
  await getLive(app);
  await page.evaluate(() => {
    const region = document.querySelector('[aria-live=assertive]');
    globalThis.heard = [];
    new MutationObserver(() => globalThis.heard.push(region.textContent)).observe(region, { childList: true });
  });
  for (const change of [{ spo2: 88 }, { spo2: 87 }, { spo2: 86, pr: 130 }, {}, { spo2: 85 }]) await send(app, change);
  expect(await page.evaluate(() => globalThis.heard)).toEqual([
    'SpO2 88 percent, below your limit of 90',
    'Pulse 130 beats a minute, above your limit of 120',
  ]);
});

test.describe('in real time', () => {
  test.use({ realTime: true });

  /** The different pictures of the strip in ten looks. */
  async function distinctWaves(page) {
    const clip = await page.getByRole('img', { name: 'Pulse wave', exact: true }).boundingBox();
    const waves = new Set();
    for (let look = 0; look < 10; look++) waves.add((await page.screenshot({ clip })).toString('base64'));
    return waves.size;
  }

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
    expect(await distinctWaves(page)).toBeGreaterThan(8);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(0);
    await expect(page.getByRole('img', { name: 'Pulse wave', exact: true })).toBeVisible();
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
