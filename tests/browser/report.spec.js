import { extractText, getDocumentProxy } from 'unpdf';
import { getLive, pick } from '../acceptance/flows';
import { expect, test } from './fixtures';
import { addEachDay, shareNewestSession, shareRange } from './sharingFlows';

// An iPhone prints a CSS pixel as 0.8 of a point, and Chromium as 0.75.
const AS_ON_AN_IPHONE = 0.8 / 0.75;
const AWKWARD = '</svg><script>document.title="run"</script><img src="/outside.png"> سلام';
const NIGHTS = { hour: 1, seconds: 1800, dips: [90, 0, 600, 30] };

/** Makes a PDF of the page that the app prints. Gives its paper's `size`, and the text of its `pages`. */
async function print({ page, press }, name) {
  const previewed = await page.getByTitle('The report').getAttribute('srcdoc');
  await page.evaluate(() => document.getElementById('printed-report')?.remove());
  await press('Print or save as PDF');
  const html = await page.locator('#printed-report').getAttribute('srcdoc');
  expect(html.replace(/@page .*?(?=<\/style>)/, '')).toBe(previewed);

  const sheet = await page.context().newPage();
  const requests = [];
  sheet.on('request', (request) => requests.push(request.url()));
  await sheet.setContent(html);
  expect([requests, await sheet.locator('script, img, link').count()]).toEqual([[], 0]);
  const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/${name}.pdf`;
  const bytes = await sheet.pdf({ preferCSSPageSize: true, scale: AS_ON_AN_IPHONE, path });
  await sheet.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map((text) => text.normalize('NFKC').replace(/\s+/g, ' '));
  return { pages, size: (await pdf.getPage(1)).view.slice(2).map(Math.round) };
}

test('a night’s first page of Letter has all its figures, and what was typed only if ticked', async ({ app }) => {
  await getLive(app, { name: 'Ottoline' });
  const note = `${AWKWARD} ${'Woke twice.\n'.repeat(35)}`;
  await addEachDay(app, { ...NIGHTS, days: 1, tags: ['Alcohol'], note });
  await shareNewestSession(app);
  await app.choose('PDF');

  const plain = await print(app, 'A night');
  expect(plain.size).toEqual([612, 792]);
  const otherCharts = expect.stringMatching(/^2 of 2 The night of Jan 6, 2027 .*\(PI\).*\(RRp\).*\(PVI\)/);
  expect(plain.pages).toEqual([expect.stringMatching(/^1 of 2 Night/), otherCharts]);
  expect(plain.pages.join()).not.toMatch(/Ottoline|Alcohol|Woke/);
  for (const words of [
    'Night Jan 6, 2027, 1:00 AM – 1:30 AM, 30 min',
    'Sensor Masimo MightySat Limits SpO2 at least 90%',
    'Lowest SpO2 85% at 1:00:05 AM, during 1 min 30 s below 90% Time below 90% 1 min 30 s Times below 90% 1',
    'The ten minutes around the lowest SpO2',
    '95 to 100% 28 min 30 s 95% 90 to 94% 0 s 0% 85 to 89% 1 min 30 s 5%',
    'Blood oxygen (SpO2) 95.5% 85 96 Pulse 58.0 bpm 58 58',
    'For wellness use, not for diagnosis.',
  ]) {
    expect(plain.pages[0]).toContain(words);
  }

  for (const tick of ['name', 'tags', 'note']) await app.toggle(`Include ${tick}`);
  const { pages } = await print(app, 'A night with all ticked');
  expect(pages).toEqual([
    expect.stringMatching(/Name Ottoline.*Tags Alcohol.*Woke twice.*not for diagnosis/),
    otherCharts,
  ]);
  expect(pages[0]).toContain(AWKWARD.slice(0, -5));
  expect(pages[0]).toMatch(/\p{Script=Arabic}{4}/u);
});

for (const [locale, size] of [
  ['en-GB', [595, 842]],
  ['en-US', [612, 792]],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test('a month with every kind on every day is four pages, and the first stands alone', async ({ app }) => {
      await getLive(app, { name: 'Ottoline' });
      await addEachDay(app, { ...NIGHTS, days: 34, note: 'Woke twice' });
      await addEachDay(app, { days: 34, hour: 8, seconds: 10, pr: 64, tags: ['Morning'] });
      await addEachDay(app, { days: 30, hour: 9, seconds: 300, pr: 140 });
      await addEachDay(app, { days: 30, hour: 10, seconds: 63, pr: 125, type: 'recovery' });
      await shareRange(app, '30 days');
      await app.toggle('Include tags');
      const report = await print(app, `A month in ${locale}`);
      const [first, ...later] = report.pages;

      expect([report.size, report.pages.length]).toEqual([size, 4]);
      expect(first).toMatch(
        /2026 – .*2027 Sensor .*Limits .*30 nights.*30 readings.*30 recovery tests.*30 workouts.*diagnosis/,
      );
      expect(first).toContain('Time below 90% 2 min 51 s 3 min 0 s 10 min');
      expect(later.join(' ').match(/30 min 100% 92.3% 85% 10 min 1 58.0 bpm/g)).toHaveLength(7);
      expect(later.join(' ').match(/160 bpm 125 bpm 35 bpm/g)).toHaveLength(30);
      expect(later.join(' ')).toMatch(
        /The worst night.*A typical night.*Readings.*the last 8 of 30.*to compare: Morning/,
      );
      expect(report.pages.join()).not.toMatch(/Ottoline|Woke/);

      // The text has the same figures, and so has Trends.
      await app.shows(
        'share-text',
        /Time below 90%: average 2 min 51 s, 3 min in the 30 days before, lowest night 0 s, highest night 10 min/,
      );
      await app.press('Back');
      await pick(app, 'Kind', 'Nights');
      await app.shows('trend-view', /2 min 51 s/);
    });
  });
}
