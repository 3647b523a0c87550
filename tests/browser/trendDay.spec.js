import { addDays, getLive } from '../acceptance/flows';
import { expect, test } from './fixtures';

for (const locale of ['en-US', 'pt-BR', 'ar-EG']) {
  test.describe(locale, () => {
    test.use({ locale, hasTouch: true });

    test('touching a day of the trend moves nothing below the chart', async ({ app, page }) => {
      await getLive(app);
      await addDays(app, [0, 3, 6]);
      await app.tab('Trends');
      await app.choose('PR');
      await app.sees('Pulse rate');
      const height = async () => (await page.getByTestId('trend-day').boundingBox()).height;
      const before = await height();
      await page.getByTestId('trend-chart').tap();
      await app.offers('Sessions');
      expect(await height()).toBe(before);
    });
  });
}
