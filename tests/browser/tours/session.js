import { generateNight } from '../../../services/sensor/standInNight';
import { LONG_NAME, addProfile, getLive, record } from '../../acceptance/flows';
import { addTests } from '../../acceptance/recoveryFlows';
import { addStored, mornings, night, openOfKind } from '../../acceptance/resultFlows';
import { createRandom } from '../../support/random';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await addProfile(app, 'Alex');
  const samples = generateNight({ seconds: 10_000, restless: 0.9, random: createRandom(1).next });
  const nights = [2, 3, 4, 5, 6, 7, 8].map((daysAgo) => night(daysAgo, daysAgo, 82 + (daysAgo % 5)));
  await addStored(app, [...mornings(8), ...nights, { daysAgo: 1, hour: -1, samples, source: 'ViHealth' }]);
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

  await openOfKind(app, 'Night', '11:00');
  await app.sees(/^Usual \d/);
  await app.has('chart-spo2', 1);
  await inspect('Night');
  await app.press('Night, change kind');
  await app.press('Workout');
  await app.has('usual-pr', 1);
  await inspect('Workout');
  await app.press('Back');

  await addTests(app, [
    [150, 130],
    [165, 120],
  ]);
  await openOfKind(app, 'Recovery test', '.*Drop 45');
  await app.press('Previous recovery test');
  await app.press('Next recovery test');
  await app.has('line-earlier', 1);
  await inspect('Recovery session');
}
