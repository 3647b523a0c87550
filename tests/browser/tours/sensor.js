import { getLive } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app);
  await app.press('Demo');
  await inspect('Demo');
  await app.press('Back');
  await app.press(/^Connected/);
  await app.wait(1000);
  await inspect('Device Pairing');
  await app.demo('play', 'steady');
  await app.press(/PC-60F Demo/);
  await app.wait(1500);
  await inspect('Live with a battery');
  await app.demo('play', 'spotCheck');
  await app.demo('send', { battery: 0, spotCheck: true });
  await inspect('Live in spot-check mode');
  await app.demo('play', 'silent');
  await app.wait(6000);
  await inspect('Live with a silent link');
  await app.tab('Settings');
  await inspect('Settings');
  await app.press(/^Sensor,/);
  await inspect('Sensor');
  await app.press('Back');
  await app.press('Privacy policy');
  await inspect('Privacy Policy');
  await app.press('Back');
  await app.page.getByText(/^This app is for wellness/).evaluate((text) => text.scrollIntoView());
  await inspect('About');
}
