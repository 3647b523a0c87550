import fs from 'node:fs';
import { getLive } from '../acceptance/flows';
import { expect, test } from './fixtures';
import { addEachDay, shareNewestSession, shareRange } from './sharingFlows';

const AWKWARD = `=1+1 <b>&amp; "50%" #1 O'Neil سلام \u0001 ${[...'w@%Ж😴'].map((one) => one.repeat(60)).join(' ')}`;

/** Downloads the image. Gives its size, how much of it is ink or see-through, and the preview's lines of text. */
async function shareImage({ page, ...app }, name) {
  await app.choose('Image');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Download file')]);
  if (process.env.SCREENSHOTS) await download.saveAs(`${process.env.SCREENSHOTS}/${name}.png`);
  const png = fs.readFileSync(await download.path());
  expect(png.length).toBeLessThan(1e6);

  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const pixels = new Uint32Array(context.getImageData(0, 0, bitmap.width, bitmap.height).data.buffer);
    const frame = document.querySelector('[data-testid="report-image"] svg');
    const { left, right } = frame.getBoundingClientRect();
    const texts = [...frame.querySelectorAll('text')];
    const isCut = (box) => box.left < left || box.right > right;
    return {
      width: bitmap.width,
      seeThrough: pixels.filter((pixel) => pixel >>> 24 < 250).length,
      ink: pixels.filter((pixel) => pixel !== 0xffffffff).length / pixels.length,
      lines: texts.map((text) => text.textContent),
      words: texts.map((text) => text.textContent).join(' '),
      cut: texts.filter((text) => isCut(text.getBoundingClientRect())).length,
      charts: frame.querySelectorAll('[data-testid="axis"]').length,
    };
  }, png.toString('base64'));
}

function expectWhole(image, charts) {
  expect(image).toMatchObject({ seeThrough: 0, cut: 0, charts });
  expect(image.width).toBeGreaterThanOrEqual(1080);
  expect(image.ink).toBeGreaterThan(0.02);
  expect(image.words).toMatch(
    /202[67].*SpO2 at least 90%.*Average.* SpO2 9\d.\d%.*Dashed line: a limit.*not for diagnosis/,
  );
}

test('a session’s image stands alone, and what the user wrote stays text', async ({ app }) => {
  await getLive(app, { name: '<b>Sam' });
  await addEachDay(app, { days: 1, hour: 8, seconds: 20, dips: [3], note: AWKWARD });
  await shareNewestSession(app);
  await app.toggle('Include name');
  await app.toggle('Include note');
  // What the PNG is drawn from.
  await app.page.evaluate(() => {
    const { drawImage } = CanvasRenderingContext2D.prototype;
    CanvasRenderingContext2D.prototype.drawImage = function (source, ...place) {
      globalThis.drawnFrom = decodeURIComponent(source.src);
      drawImage.call(this, source, ...place);
    };
  });
  const image = await shareImage(app, 'Image of a reading');
  expectWhole(image, 5);
  expect(image.words).toContain('Name: <b>Sam');
  expect(image.words).toContain('=1+1 <b>&amp; "50%" #1 O\'Neil');
  expect(await app.page.evaluate(() => globalThis.drawnFrom)).toContain('"50%" #1 O\'Neil');
});

test.describe('in Brazilian Portuguese, by night', () => {
  test.use({ locale: 'pt-BR', colorScheme: 'dark' });

  test('a month of nights makes one image with its dates on one line, and a CSV with decimal commas', async ({
    app,
  }) => {
    await getLive(app);
    await addEachDay(app, { days: 12, hour: 1, seconds: 1800, dips: [90, 0, 600] });
    await shareRange(app, '30 days');
    const image = await shareImage(app, 'Image of a range');
    expectWhole(image, 3);
    expect(image.lines).toContain('8 de dez. de 2026 – 6 de jan. de 2027');

    await app.choose('CSV');
    await app.offersSwitch('Decimal commas', true);
    expect(String((await app.share()).file)).toContain(';85;95,45;96;1800;');
  });
});
