import { LONG_NAME, getLive, record } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME, health: true });
  await app.demo('setHealthMode', 'refuse');
  await record(app, [7]);
  await app.tab('History');
  await app.has('session-row', 1);
  await inspect('History');
  await app.tab('Trends');
  await app.has('trend-chart', 1);
  await inspect('Trends');
}
