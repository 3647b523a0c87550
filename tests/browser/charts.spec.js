import { generateNight } from '../../services/sensor/standInNight';
import { getLive, onboard } from '../acceptance/flows';
import { openStored, samplesOf } from '../acceptance/nights';
import { createRandom } from '../support/random';
import { expect, test } from './fixtures';

const STEPS = 12;

/** Real touches. Each finger is `[x, y, toX, toY]`. */
async function touch(page, ...fingers) {
  const browser = await page.context().newCDPSession(page);
  const at = (share) =>
    fingers.map(([x, y, toX = x, toY = y], id) => ({ id, x: x + (toX - x) * share, y: y + (toY - y) * share }));
  const send = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', at(0));
  for (let step = 1; step <= STEPS; step++) await send('touchMove', at(step / STEPS));
  await send('touchEnd', []);
}

async function openNight(app, samples) {
  await getLive(app);
  await openStored(app, { samples });
  await app.has('chart-pvi', 1);
  await app.page.getByTestId('session-charts').evaluate((card) => card.scrollIntoView());
  await app.pause();
  await expect(app.page.getByTestId('chart-spo2')).toBeInViewport({ ratio: 1 });
}

const middleOf = async (page, id) => {
  const { y, height } = await page.getByTestId(id).boundingBox();
  return y + height / 2;
};

const allDrawnAgain = (page) =>
  page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=moving-lines]')].every(
      ({ style }) => style.transform === 'translateX(0px) scaleX(1)',
    ),
  );

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true, viewport: { width: 390, height: 844 } });
  // The pulse tells the minute, so a value says where the cursor is. The plot runs from 78 to 350 pixels.
  const samples = samplesOf(7200, (second) => ({
    pr: 50 + Math.floor(second / 60),
    ...(second === 3600 && { spo2: 80 }),
  }));
  const pulse = async (page) => Number((await page.getByTestId('readout-pr').textContent()).match(/(\d+)\sbpm/)?.[1]);

  test('a tap beside a dip finds it, and a drag moves one cursor on every chart', async ({ app, page }) => {
    await openNight(app, samples);
    const y = await middleOf(page, 'chart-spo2');
    await touch(page, [218, y]);
    await app.shows('readout-spo2', /11:50:00.PM80%/);
    await app.has('cursor', 5);
    await touch(page, [100, y, 351, y + 8]);
    await expect.poll(() => pulse(page)).toBe(169);
  });

  test('a pinch across two charts zooms them all, and then one finger or two move them', async ({ app, page }) => {
    await openNight(app, samples);
    const [y, below] = [await middleOf(page, 'chart-spo2'), await middleOf(page, 'chart-pr')];
    const axisOf = (key) => page.getByTestId(`chart-${key}`).getByText(/PM|AM/).allTextContents();
    await touch(page, [194, y + 90, 84, y], [234, below - 68, 344, below]);
    await app.shows('chart-span', /^\d\d min/);
    await allDrawnAgain(page);
    expect(await axisOf('pvi')).toEqual(await axisOf('spo2'));
    const span = await page.getByTestId('chart-span').textContent();

    async function pulseInTheMiddle() {
      await allDrawnAgain(page);
      const before = await pulse(page);
      await touch(page, [214, below]);
      await expect.poll(() => pulse(page)).not.toBe(before);
      return pulse(page);
    }
    const zoomedOn = await pulseInTheMiddle();
    expect(Math.abs(zoomedOn - 110)).toBeLessThanOrEqual(2);
    await touch(page, [330, y, 150, y]);
    const later = await pulseInTheMiddle();
    expect(later).toBeGreaterThan(zoomedOn + 10);
    await touch(page, [100, y, 280, y], [160, y, 340, y]);
    expect(await pulseInTheMiddle()).toBeLessThan(later - 10);

    const held = await axisOf('pr');
    const before = await pulse(page);
    await touch(page, [214, below, 340, below]);
    await expect.poll(() => pulse(page)).toBeGreaterThan(before + 5);
    expect([await axisOf('pr'), await page.getByTestId('chart-span').textContent()]).toEqual([held, span]);
  });

  test('a finger that moves up over a chart scrolls the page, and sets no cursor', async ({ app, page }) => {
    await openNight(app, samples);
    const y = await middleOf(page, 'chart-pi');
    await touch(page, [200, y, 204, y - 250]);
    await expect.poll(() => middleOf(page, 'chart-pi')).toBeLessThan(y - 150);
    await app.has('cursor', 0);
  });

  test('a tapped stretch brings its chart into view', async ({ app, page }) => {
    await openNight(app, samples);
    await page.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
    await app.pause();
    await page.getByTestId('stretch').tap();
    await expect(page.getByTestId('chart-spo2')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('stretch-stepper')).toBeInViewport({ ratio: 1 });
  });

  test('the second tap of a double tap on a stretch does not land on the chart that scrolls in', async ({
    app,
    page,
  }) => {
    await openNight(app, samples);
    await page.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
    const tapChart = async () => page.touchscreen.tap(110, await middleOf(page, 'chart-spo2'));
    await app.quickly(async (after) => {
      await page.getByTestId('stretch').tap();
      await expect(page.getByTestId('chart-spo2')).toBeInViewport({ ratio: 1 });
      await after(200);
      await tapChart();
      await after(150);
      await app.shows('readout-spo2', /80%/);
      await after(1);
      await tapChart();
    });
    await app.shows('readout-spo2', /97%/);
  });

  test('a drag in the trim moves its end', async ({ app, page }) => {
    await openNight(app, samples);
    await app.press('Trim');
    await app.sees(/^Keeps all 2 h/);
    const { y, height } = await page.getByTestId('chart-spo2').last().boundingBox();
    await touch(page, [348, y + height / 2, 214, y + height / 2]);
    await app.shows('trim-outcome', /^Cuts 2 min (29|30) s/);
  });

  test('the arrow keys step through the values', async ({ app, page }) => {
    await openNight(app, samples);
    const chart = page.getByRole('slider', { name: 'Chart of Pulse' });
    await chart.press('ArrowRight');
    await expect(chart).toHaveAttribute('aria-valuetext', /^10:50:00.PM, 50 beats a minute$/);
    await chart.press('ArrowRight');
    await expect(chart).toHaveAttribute('aria-valuetext', /^10:52:00.PM, 52 beats a minute$/);
  });
});

/** Runs in the page. Lists the charts' labels that leave their chart or touch another. */
function labelFaults() {
  return [...document.querySelectorAll('[role=slider]')]
    .filter((chart) => chart.checkVisibility())
    .flatMap((chart) => {
      const frame = chart.getBoundingClientRect();
      const labels = [...chart.querySelectorAll('text')]
        .map((text) => [text.textContent, text.getBoundingClientRect()])
        .filter(([, box]) => box.right > frame.left && box.left < frame.right);
      const touches = (a, b) =>
        a.left < b.right + 2 && b.left < a.right + 2 && Math.abs(a.top - b.top) < a.height * 0.75;
      return labels
        .filter(
          ([, box], at) =>
            box.left < frame.left - 0.5 ||
            box.right > frame.right + 0.5 ||
            labels.slice(0, at).some(([, other]) => touches(box, other)),
        )
        .map(([text]) => text)
        .concat(labels.length < 3 ? ['too few labels'] : []);
    });
}

for (const locale of ['pt-BR', 'de-DE', 'ar-EG', 'ja-JP', 'ko-KR', 'ta-IN']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });
    test('no label of a chart collides or is cut off, with large text', async ({ app, page, context }) => {
      await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await app.launch();
      await onboard(app);
      await app.relaunch();
      const days = [5, 25, 80, 700].map((ago) => ({
        startedAt: Date.UTC(2027, 0, 5 - ago),
        samples: samplesOf(6, () => ({})),
      }));
      await openStored(app, ...days, { samples: generateNight({ seconds: 9000, random: createRandom(2).next }) });
      for (let press = 0; press < 6; press++) {
        await expect.poll(() => page.evaluate(labelFaults)).toEqual([]);
        const span = await page.getByTestId('chart-span').textContent();
        await app.press('Zoom in');
        await expect(page.getByTestId('chart-span')).not.toHaveText(span);
        await app.wait(200);
      }
      await expect.poll(() => page.evaluate(labelFaults)).toEqual([]);

      await app.press('Back');
      await app.tab('Trends');
      for (const range of ['7 days', '30 days', '90 days', 'All']) {
        await app.choose(range);
        await app.has('trend-chart', 1);
        await expect.poll(() => page.evaluate(labelFaults)).toEqual([]);
      }
    });
  });
}
