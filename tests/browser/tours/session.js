import { LONG_NAME, getLive, record } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME, health: true });
  await app.demo('setHealthMode', 'refuse');
  await record(app, [4], [3, { spo2: 86, pviConf: 'low' }]);
  await app.press('View');
  await app.has('chart-spo2', 1);
  await inspect('Session Detail');
  await app.press('Delete');
  await inspect('Dialog');
}
