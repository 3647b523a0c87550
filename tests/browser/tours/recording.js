import { LONG_NAME, getLive, stream } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME, model: 'basic' });
  await app.press(/^(Start Recording|Record)$/);
  await stream(app, 6);
  await app.wait(20_000);
  await inspect('Live with a silent sensor');
  await app.wait(300_000);
  await inspect('Live after a break');
  await app.relaunch();
  await app.sees(/The app closed during a recording/);
  await inspect('Live after a restart');
}
