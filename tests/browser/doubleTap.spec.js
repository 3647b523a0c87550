import { addProfile, getLive, record, stream } from '../acceptance/flows';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 390, height: 844 }, realTime: true });

/** Gives `tap(point, ms)`. The taps carry their own times, so a slow machine does not part them. */
async function finger(page) {
  await page.waitForTimeout(600);
  const browser = await page.context().newCDPSession(page);
  const begun = Date.now();
  return async (point, ms) => {
    const click = { ...point, timestamp: (begun + ms) / 1000, button: 'left', clickCount: 1 };
    for (const type of ['mousePressed', 'mouseReleased'])
      await browser.send('Input.dispatchMouseEvent', { type, ...click });
  };
}

/** Taps `first`, and 200 ms later the same place, where `landsOn` has by then been put. */
async function doubleTap({ page }, first, landsOn) {
  const tap = await finger(page);
  const { x, y, width, height } = await page.getByRole('button', { name: first, exact: true }).last().boundingBox();
  const at = { x: x + width / 2, y: y + height / 2 };
  await tap(at, 0);
  // Wherever the layout has it, the worst case is that it lies under the finger.
  await page
    .getByRole('button', { name: landsOn, exact: true })
    .last()
    .evaluate((button, { x, y }) => {
      const box = button.getBoundingClientRect();
      button.style.translate = `${x - box.x - box.width / 2}px ${y - box.y - box.height / 2}px`;
      button.style.zIndex = 9;
      button.addEventListener('click', () => (globalThis.wasHit = true));
    }, at);
  await tap(at, 200);
  expect(await page.evaluate(() => globalThis.wasHit)).toBe(true);
  await page.waitForTimeout(600);
}

test('a double tap on the trash does not answer its dialog', async ({ app }) => {
  await getLive(app);
  for (const name of ['Alex', 'Kim']) await addProfile(app, name);
  await doubleTap(app, 'Delete Kim', 'Delete');
  await app.press('Cancel');
  await app.has('profile', 3);
});

test('a double tap on Save does not act on the screen behind', async ({ app }) => {
  await getLive(app);
  await addProfile(app, 'Alex');
  await app.press('Edit Sam');
  await doubleTap(app, 'Save', 'Add profile');
  await app.offers('Sam, active');
});

test('a double tap on the offer’s Save does not press the button that takes its place', async ({ app }) => {
  await getLive(app);
  await app.press('Start Recording');
  await stream(app, 6);
  await app.demo('play', 'emptyScan');
  await doubleTap(app, 'Save', 'Connect');
  await app.doesNotSee('Device Pairing');
});

test('a quick tap on a second tag, which was there all along, is taken', async ({ app, page }) => {
  await getLive(app);
  await record(app, [5]);
  const tags = ['Morning', 'After exercise'];
  const tap = await finger(page);
  const [left, right] = await Promise.all(tags.map((name) => page.getByRole('switch', { name }).boundingBox()));
  const y = left.y + left.height / 2;
  await tap({ x: left.x + left.width - 12, y }, 0);
  await tap({ x: right.x + 12, y }, 200);
  for (const name of tags) await app.offersSwitch(name, true);
});

test('two quick taps on a stepper are two steps', async ({ app, page }) => {
  await getLive(app);
  await app.press('Thresholds');
  await page.waitForTimeout(600);
  await page.getByRole('button', { name: 'Raise SpO2 low limit' }).dblclick();
  await app.holds('SpO2 low limit', '92');
});
