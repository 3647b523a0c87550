import { addDays, getLive } from '../acceptance/flows';
import { expect, test } from './fixtures';

test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

test('a touch gives the day under it, with data or without, and moves nothing', async ({ app, page }) => {
  await getLive(app);
  await addDays(app, [0, 2, 4, 6, 6, 8]);
  await app.tab('Trends');
  await app.sees(/in the 7 days before$/);
  const chart = page.getByTestId('trend-chart');
  await chart.scrollIntoViewIfNeeded();
  const before = await chart.boundingBox();

  await app.pause();
  await chart.tap({ position: { x: before.width * 0.58, y: 80 } });
  await app.shows('trend-day', /^Sun, Jan 3, 2027No data$/);
  await app.pause();
  await chart.tap({ position: { x: 45, y: 80 } });
  await app.shows('trend-day', /^Thu, Dec 31, 2026.*96\.0%/);
  expect(await chart.boundingBox()).toEqual(before);

  await app.press(/^Thu, Dec 31/);
  await app.has('session-row', 2);
});

test('the browser’s date fields set the range', async ({ app, page }) => {
  await getLive(app);
  await addDays(app, [40]);
  await app.tab('Trends');
  await app.press(/^Dates: /);
  await page.getByLabel('From', { exact: true }).fill('');
  await expect(page.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
  await page.getByLabel('From', { exact: true }).fill('2026-11-20');
  await app.press('Show these dates');
  await app.offers(/Nov 20, 2026 – Jan 6, 2027/);
  await app.has('trend-chart', 1);
});
