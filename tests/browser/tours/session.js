import { generateNight } from '../../../services/sensor/standInNight';
import { LONG_NAME, getLive, record } from '../../acceptance/flows';
import { TWO_TESTS, openStored } from '../../acceptance/nights';
import { createRandom } from '../../support/random';

export default async function tour(app, inspect) {
  const scrollTo = (id) => app.page.getByTestId(id).evaluate((element) => element.scrollIntoView());
  await getLive(app, { name: LONG_NAME, health: true });
  await app.demo('setHealthMode', 'refuse');
  await record(app, [4], [3, { spo2: 86, pviConf: 'low' }]);
  await app.press('View');
  await app.has('chart-spo2', 1);
  await inspect('Session Detail');
  await app.press('Delete');
  await inspect('Dialog');
  await app.press('Cancel');
  await app.press('Back');

  await openStored(app, { samples: generateNight({ seconds: 10_000, restless: 0.9, random: createRandom(1).next }) });
  await app.has('stretches', 1);
  await inspect('Night');
  await app.press('Charts');
  await inspect('Night charts');
  await scrollTo('stretches');
  await inspect('Night stretches');
  await app.press(/down to/);
  await app.has('stretch-stepper', 1);
  await inspect('Night stretch');
  await app.press('Back');

  await openStored(app, ...TWO_TESTS);
  await app.has('line-earlier', 1);
  await inspect('Recovery session');
}
