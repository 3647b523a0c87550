import { addProfile, getLive, record } from '../acceptance/flows';
import { addStored, mornings, night, openOfKind } from '../acceptance/resultFlows';
import { expect, test } from './fixtures';
import { MEDIUM, TALL, setPhone } from './phones';

const isWhollyInView = (page, id) => expect(page.getByTestId(id).last()).toBeInViewport({ ratio: 1 });

test.describe('at 360 × 640', () => {
  setPhone({ viewport: MEDIUM });

  test('a result with its bands and a remark needs no scrolling, as a reading or as a night', async ({ app, page }) => {
    await getLive(app);
    await addProfile(app, 'Alex');
    await addStored(app, [...mornings(8), ...[1, 2, 3, 4, 5, 6, 7].map((daysAgo) => night(daysAgo, daysAgo, 85))]);
    await app.tab('Live');
    await record(app, [6, { pr: 90 }]);
    await app.sees('Pulse is well above your usual.');
    await isWhollyInView(page, 'session-result');
    await app.press('Reading, change kind');
    await app.press('Night');
    await app.shows('usual-timeBelow', /Usual/);
    await isWhollyInView(page, 'session-result');
  });

  test('an imported night with a remark has its headline and an SpO2 plot of 160 pixels in view', async ({
    app,
    page,
  }) => {
    const changeAt = (second) => (second < 9000 || second > 9200) && { pr: 90, spo2: second % 50 < 25 ? 82 : 97 };
    const earlier = [2, 3, 4, 5, 6, 7, 8].map((daysAgo) => night(daysAgo, daysAgo, 85));
    await getLive(app);
    await addStored(app, [...earlier, { daysAgo: 1, hour: -1, seconds: 10_000, changeAt, source: 'ViHealth' }]);
    await openOfKind(app, 'Night', '11:00');
    await app.sees(/Pulse is well above your usual/);
    for (const id of ['session-headline', 'chart-spo2']) await isWhollyInView(page, id);
    const plot = await page
      .getByTestId('axis')
      .first()
      .evaluate((axis) => axis.getBBox().height);
    expect(plot).toBeGreaterThanOrEqual(160);
  });
});

test.describe('at 390 × 844 with a notch', () => {
  setPhone({ viewport: TALL, notch: true });

  test('the first view has a reading’s figures, tags and note', async ({ app, page }) => {
    await getLive(app);
    await addStored(app, [...mornings(8), { daysAgo: 0, hour: 9 }]);
    await openOfKind(app, 'Reading', '9:00');
    await app.has('band-pr', 1);
    for (const id of ['session-headline', 'session-words']) await isWhollyInView(page, id);
  });
});
