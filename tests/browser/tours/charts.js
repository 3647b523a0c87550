import { generateNight } from '../../../services/sensor/standInNight';
import { getLive } from '../../acceptance/flows';
import { openStored } from '../../acceptance/nights';
import { createRandom } from '../../support/random';

export default async function tour(app, inspect) {
  const scrollTo = (id) => app.page.getByTestId(id).evaluate((element) => element.scrollIntoView());
  await getLive(app);
  await openStored(app, { samples: generateNight({ seconds: 10_000, restless: 0.9, random: createRandom(1).next }) });
  await app.has('stretches', 1);
  await scrollTo('session-charts');
  await inspect('Night charts');
  await scrollTo('stretches');
  await inspect('Night stretches');
  await app.press(/down to/);
  await app.has('stretch-stepper', 1);
  await inspect('Night stretch');

  await app.press('Trim');
  await app.sees(/^Keeps all/);
  await app.tap(app.page.getByTestId('chart-spo2').last());
  await app.sees(/^Cuts/);
  await inspect('Trim');
}
