import { LONG_NAME, getLive, record, send, stream } from '../../acceptance/flows';

const FIVE_ALARMS = { spo2: 88, pr: 230, pi: 0.25, rrp: 30, pvi: 100 };

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await record(app, [4, { rrp: 30 }], [3, { spo2: 76, rrp: 30, pviConf: 'low' }]);
  await app.has('session-result', 1);
  await send(app);
  await inspect('Live after Stop');
  await app.press('Done');
  await send(app, { pviConf: 'low', pr: 110, spo2: 100 });
  await inspect('Live');
  await send(app, { signalOk: false });
  await inspect('Live with no finger');
  for (const entry of ['Thresholds', 'Parameter Info']) {
    await app.press(entry);
    await inspect(entry);
    await app.press('Back');
  }
  await app.wait(600);
  await app.press(/^Timed/);
  await inspect('Timed reading, waiting');
  await stream(app, 7);
  await inspect('Timed reading');
  await app.wait(30_000);
  await app.has('session-result', 1);
  await inspect('Timed reading, cut short');
  await app.demo('play', 'lowConfidence');
  await app.wait(1500);
  await app.press(/^Timed/);
  await app.wait(63_000);
  await app.offers('Finish');
  await inspect('Timed reading, waiting for PVI');
  await app.press('Finish');
  await app.sees('RRp and PVI did not settle.');
  await app.demo('play', 'manual');
  await app.wait(600);
  await app.press(/^(Start Recording|Record)$/);
  await send(app);
  await inspect('Live while recording');
  await send(app, { spo2: 85 });
  await inspect('Live with an alarm');
  await send(app, FIVE_ALARMS);
  await inspect('Live with five alarms');

  await app.press('Dim the screen');
  await send(app);
  await inspect('Live dimmed');
  await send(app, { spo2: 85, rrp: 30 });
  await inspect('Live dimmed, with alarms');
  await app.press('Brighten the screen');

  await app.tab('Settings');
  await send(app, FIVE_ALARMS);
  await inspect('Settings while recording');
  await app.demo('play', 'emptyScan');
  await app.press(/Sensor disconnected/);
  await inspect('Live with an offer');
  await app.demo('play', 'bluetoothOff');
  await app.offers('Turn on Bluetooth');
  await inspect('Live with Bluetooth off');
}
