import { LONG_NAME, getLive, record, send } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await record(app, [4], [3, { spo2: 86, pviConf: 'low' }]);
  await send(app, { pviConf: 'low', pr: 110, spo2: 100 });
  await inspect('Live');
  for (const entry of ['Thresholds', 'Parameter Info']) {
    await app.press(entry);
    await inspect(entry);
    await app.press('Back');
  }
  await app.wait(600);
  await app.press(/^(Start Recording|Record)$/);
  await send(app, { spo2: 88, pr: 230, pi: 0.25, rrp: 30, pvi: 100 });
  await inspect('Live with alarms');
  await app.tab('Settings');
  await inspect('Settings while recording');
  await app.demo('play', 'emptyScan');
  await app.press(/Sensor disconnected/);
  await inspect('Live with an offer');
}
