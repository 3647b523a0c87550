import { generateNight } from '../../../services/sensor/standInNight';
import { LONG_NAME, addProfile, getLive, record } from '../../acceptance/flows';
import { addStored, mornings, night, openOfKind } from '../../acceptance/resultFlows';
import { createRandom } from '../../support/random';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await addProfile(app, 'Alex');
  const samples = generateNight({ seconds: 10_000, restless: 0.9, random: createRandom(1).next });
  await addStored(app, [...mornings(8), night(2, 5, 86), { daysAgo: 1, hour: -1, samples, source: 'ViHealth' }]);
  await app.tab('Live');
  await record(app, [6, { pr: 84 }]);
  await app.has('band-pr', 1);
  await inspect('Result');
  await app.press(/change kind$/);
  await inspect('Kind');
  await app.press('Reading');
  await app.press('View');
  await app.has('chart-spo2', 1);
  await inspect('Reading');
  await app.press('More tags');
  await app.press('New tag');
  await app.type('New tag', 'After a very long sauna');
  await app.press('Edit tags');
  await inspect('Tags');
  await app.press('Delete');
  await inspect('Dialog');
  await app.press('Cancel');
  await app.press('Back');

  await openOfKind(app, 'Night', 1);
  await app.sees(/^Usually/);
  await app.has('chart-spo2', 1);
  await inspect('Night');
}
