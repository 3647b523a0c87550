import { LONG_NAME, getLive, send, stream } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await app.press('Recovery Test');
  await send(app);
  await app.press('Start');
  await inspect('Recovery Test');
  await stream(app, 65);
  await app.sees('Saved to History');
  await inspect('Recovery result');
}
