import { LONG_NAME, getLive } from '../../acceptance/flows';
import { addEachDay, shareNewestSession, shareRange } from '../sharingFlows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await addEachDay(app, { days: 5, hour: 1, seconds: 1800, dips: [90, 0, 600] });
  await addEachDay(app, { days: 3, hour: 8, seconds: 20, tags: ['Morning'], note: 'Slept well' });
  await addEachDay(app, { days: 1, hour: 6, seconds: 300, pr: 140 });
  await addEachDay(app, { days: 1, hour: 7, seconds: 63, pr: 125, type: 'recovery' });
  await shareNewestSession(app);
  await app.choose('Image');
  await inspect('Share Composer');
  await app.press('Back');
  await app.press('Back');
  await shareRange(app, '7 days');
  await inspect('Share Composer for a range');
  await app.choose('CSV');
  await inspect('Share Composer with a CSV');
}
