import { EMPTY_HISTORY, addDays, getLive, record } from '../acceptance/flows';
import { expect, test } from './fixtures';

test('a swipe in History asks, then deletes, and does not open the session', async ({ app, page }) => {
  await getLive(app);
  await addDays(app, [1]);
  await app.tab('History');

  async function swipe() {
    await expect.poll(async () => (await page.getByTestId('session-row').boundingBox()).x).toBeCloseTo(20, 0);
    const { x, y, width } = await page.getByTestId('session-row').boundingBox();
    await page.mouse.move(x + width - 30, y + 40);
    await page.mouse.down();
    await page.mouse.move(x + 60, y + 40, { steps: 12 });
    await page.mouse.up();
    await app.sees('Delete this session?');
  }

  await swipe();
  await app.press('Cancel');
  await app.has('session-row', 1);
  await swipe();
  await app.press('Delete');
  await app.sees(EMPTY_HISTORY);
});

test('History reads on as it is scrolled', async ({ app, page }) => {
  await getLive(app);
  await addDays(app, [...Array(80).keys()]);
  await app.tab('History');
  await app.sees('Sam, 80 sessions');
  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Mon, Oct 19')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 60_000 });
});

test('a held stepper repeats, and stops short of the other limit', async ({ app, page }) => {
  await getLive(app);
  await app.press('Thresholds');
  await page.getByRole('button', { name: 'Raise SpO2 low limit' }).hover();
  await page.mouse.down();
  await app.holds('SpO2 low limit', '99');
  await app.wait(1000);
  await page.mouse.up();
  await app.holds('SpO2 low limit', '99');
  await expect(page.getByRole('button', { name: 'Raise SpO2 low limit' })).toBeDisabled();
});

test('a double click on Start records', async ({ app, page }) => {
  await getLive(app);
  await app.quickly(() => page.getByRole('button', { name: 'Start Recording' }).dblclick());
  await app.offers('Stop Recording');
});

test('six sessions fit on 390 × 844', async ({ app, page }) => {
  // Less a status bar and a home bar.
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await getLive(app);
  await app.demo('addHistory');
  await app.tab('History');
  await expect(page.getByTestId('session-row').nth(5)).toBeVisible();
  const sixth = await page.getByTestId('session-row').nth(5).boundingBox();
  expect(sixth.y + sixth.height).toBeLessThan((await page.getByLabel('History tab').boundingBox()).y);
});

test('History draws a day from Trends after its rows were measured on a hidden tab', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await getLive(app);
  await app.demo('addHistory');
  await record(app, [7]);
  await app.toggle('Caffeine');
  await app.tab('History');
  await app.sees('Back up your readings');
  await app.tab('Trends');
  await app.choose('30 days');
  await app.tap(page.getByTestId('trend-chart'));
  await app.tap(page.getByTestId('trend-day'));
  await app.sees('December 2026');
});
