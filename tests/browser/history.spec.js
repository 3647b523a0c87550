import { addDays, getLive } from '../acceptance/flows';
import { expect, test } from './fixtures';

test('History keeps its place after Back', async ({ app, page }) => {
  await getLive(app);
  await addDays(app, [...Array(120).keys()]);
  await app.tab('History');
  await app.sees('Sam, 120 sessions');
  const row = page.getByTestId('session-row').filter({ hasText: 'Mon, Oct 19' });
  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ ratio: 0.99, timeout: 150 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await page.waitForTimeout(300);
  const before = await row.boundingBox();

  await app.tap(row);
  await app.type('Note', 'Seen');
  await app.press('Back');
  await expect(row).toContainText('Seen');
  await page.waitForTimeout(500);
  expect((await row.boundingBox()).y).toBeCloseTo(before.y, -1);
});
