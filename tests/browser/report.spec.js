import fs from 'node:fs';
import { getLive, record } from '../acceptance/flows';
import { expect, test } from './fixtures';

const AWKWARD = `=1+1 <b>&amp; "50%" #1 O'Neil سلام \u0001 ${'w'.repeat(80)}`;

/** Downloads the image. Gives its size, how much of it is ink or see-through, and the preview's lines of text. */
async function shareImage({ page, ...app }, name) {
  await app.choose('With image');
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
      words: texts.map((text) => text.textContent).join(' '),
      cut: texts.filter((text) => isCut(text.getBoundingClientRect())).length,
      charts: frame.querySelectorAll('[data-testid="line-good"]').length,
    };
  }, png.toString('base64'));
}

function expectWhole(image, charts) {
  expect(image).toMatchObject({ seeThrough: 0, cut: 0, charts });
  expect(image.width).toBeGreaterThanOrEqual(1080);
  expect(image.ink).toBeGreaterThan(0.02);
  expect(image.words).toMatch(/202[67].*Blood oxygen.*Average.*low limit 90.*not for diagnosis/);
}

test('a session’s image stands alone, and what the user wrote stays text', async ({ app }) => {
  await getLive(app, { name: '<b>Sam' });
  await record(app, [4], [3, { spo2: 86 }]);
  await app.tab('History');
  await app.press(/Spot reading/);
  await app.type('Note', AWKWARD);
  await app.press('Share');
  await app.toggle('Include name');
  await app.toggle('Include note');
  const image = await shareImage(app, 'Report of a spot reading');
  expectWhole(image, 5);
  expect(image.words).toContain('Name: <b>Sam');
  expect(image.words).toContain('=1+1 <b>&amp; "50%" #1 O\'Neil');
});

test.describe('in Brazilian Portuguese, by night', () => {
  test.use({ locale: 'pt-BR', colorScheme: 'dark' });

  test('a night and a range each make one image', async ({ app }) => {
    await getLive(app);
    await app.demo('addHistory');
    await app.tab('History');
    await app.tap(app.page.getByTestId('session-row').filter({ hasText: 'Long recording' }).first());
    await app.press('Share');
    const night = await shareImage(app, 'Report of a night');
    expectWhole(night, 5);
    expect(night.words).toMatch(/Outside limits.*Worst/);

    await app.press('Back');
    await app.press('Back');
    await app.tab('Trends');
    await app.choose('90 days');
    await app.press(/^Share/);
    expectWhole(await shareImage(app, 'Report of a range'), 6);
  });
});
