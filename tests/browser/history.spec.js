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
  await expect.poll(async () => (await row.boundingBox()).y).toBeCloseTo(before.y, -1);
});

test('after a delete deep in History, no row is drawn twice or left open', async ({ app, page }) => {
  await getLive(app);
  // The list reuses the cells of rows and of headings apart, so it takes many months to try it.
  await addDays(
    app,
    Array.from({ length: 80 }, (_, at) => 15 * at),
  );
  await app.tab('History');
  const rows = page.getByTestId('session-row');
  const boxes = () => rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().toJSON()));
  async function scroll(by) {
    await page.mouse.move(180, 300);
    await page.mouse.wheel(0, by);
    await page.waitForTimeout(300);
  }
  for (const by of [600, 900, 900]) await scroll(by);

  for (const [done, by] of [-700, 500, -130].entries()) {
    await scroll(by);
    const { y } = (await boxes()).find(({ top }) => top > 250 && top < 450);
    await page.mouse.move(310, y + 20);
    await page.mouse.down();
    await page.mouse.move(80, y + 20, { steps: 6 });
    await page.mouse.up();
    await app.press('Delete');
    await app.shows('history-count', `Sam, ${79 - done} sessions`);
    const tops = (await boxes()).map(({ top }) => top);
    expect(tops).toEqual([...new Set(tops)]);
    await expect.poll(async () => (await boxes()).every(({ x }) => Math.round(x) === 20)).toBe(true);
  }
});
