import fs from 'node:fs';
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
  await page.getByRole('button', { name: 'Start Recording' }).dblclick({ position: { x: 200, y: 20 } });
  await app.offers('Stop Recording');
});

test('a chart is shared as an opaque image with a line on it', async ({ app, page }) => {
  await getLive(app);
  await record(app, [5], [5, { spo2: 92 }]);
  await app.press('View');
  await app.press('Share');
  await app.choose('Text and chart');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Download file')]);
  expect(download.suggestedFilename()).toMatch(/\.png$/);

  const pixels = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const values = new Uint32Array(canvas.getImageData(0, 0, image.width, image.height - 1).data.buffer);
      return {
        clear: values.filter((value) => value >>> 24 < 255).length,
        line: values.filter((value) => value === 0xff8d7f00).length,
      };
    },
    [...fs.readFileSync(await download.path())],
  );
  expect(pixels.clear).toBe(0);
  expect(pixels.line).toBeGreaterThan(100);
});
