import { LONG_NAME, getLive, stream } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME, model: 'basic' });
  await app.press(/^(Start Recording|Record)$/);
  await stream(app, 6);
  await app.demo('play', 'emptyScan');
  await app.sees(/as it does when the finger is out/);
  await inspect('Live after a PC-60FW turned off');
  await app.wait(320_000);
  await inspect('Live after a break');
  await app.relaunch();
  await app.sees(/The app closed during a recording/);
  await inspect('Live after a restart');
}
