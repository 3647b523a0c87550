import { LONG_NAME, getLive, record } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await record(app, [4], [3, { spo2: 86, pviConf: 'low' }]);
  await app.press('View');
  await app.press('Share');
  await app.choose('With image');
  await inspect('Share Composer');
  await app.press('Back');
  await app.press('Back');
  await app.tab('Trends');
  await app.press(/^Share/);
  await app.choose('Each session');
  await inspect('Share Composer for a range');
}
