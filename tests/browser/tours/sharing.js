import { LONG_NAME, getLive, record } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await record(app, [4], [3, { spo2: 86, pviConf: 'low' }]);
  await app.press('View');
  await app.press('Share');
  await app.choose('Text and chart');
  await inspect('Share Composer');
}
