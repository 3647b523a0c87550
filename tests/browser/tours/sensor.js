import { getLive } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app);
  await app.press('Demo');
  await inspect('Demo');
  await app.press('Back');
  await app.press(/^Connected/);
  await app.wait(1000);
  await inspect('Device Pairing');
}
