import { addProfile, getLive, stream } from '../acceptance/flows';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 390, height: 844 }, realTime: true });

/** Taps `first`, and 200 ms later the same place, where `landsOn` has by then been put. */
async function doubleTap({ page }, first, landsOn) {
  await page.waitForTimeout(600);
  const { x, y, width, height } = await page.getByRole('button', { name: first, exact: true }).last().boundingBox();
  const at = { x: x + width / 2, y: y + height / 2 };
  const browser = await page.context().newCDPSession(page);
  const begun = Date.now() / 1000;
  // The taps carry their own times, so a slow machine does not part them.
  async function tap(timestamp) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await browser.send('Input.dispatchMouseEvent', { type, ...at, timestamp, button: 'left', clickCount: 1 });
    }
  }
  await tap(begun);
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
  await tap(begun + 0.2);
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

test('two quick taps on a stepper are two steps', async ({ app, page }) => {
  await getLive(app);
  await app.press('Thresholds');
  await page.waitForTimeout(600);
  await page.getByRole('button', { name: 'Raise SpO2 low limit' }).dblclick();
  await app.holds('SpO2 low limit', '92');
});
