import { LONG_NAME, getLive, send, stream } from '../../acceptance/flows';
import { addTests } from '../../acceptance/recoveryFlows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await addTests(app, [
    [171, 120],
    [158, 131],
    [110, 122],
  ]);
  await app.press(/^(Start Recording|Record)$/);
  await app.press('Recovery Test');
  await stream(app, 6, { pr: 160 });
  await inspect('Before a recovery test');
  await send(app, { pr: 160 });
  await app.press('Start');
  await stream(app, 5, { pr: 160 });
  await inspect('Recovery Test');
  await send(app, { pr: 150, spo2: 82 });
  await inspect('Recovery Test with an alarm');
  await stream(app, 60, { pr: 120 });
  await app.has('line-earlier', 1);
  await inspect('Recovery result');

  await app.press('New test');
  await send(app);
  await app.press('Start');
  await app.demo('play', 'bluetoothOff');
  await app.sees(/^Turn on Bluetooth/);
  await inspect('Recovery Test with Bluetooth off');
  await app.wait(66_000);
  await app.sees('Test not saved');
  await inspect('Recovery test not saved');
}
