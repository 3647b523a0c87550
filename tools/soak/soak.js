// Usage: npm run soak -- [--short] [--seed N] [--histories N]
import { parseArgs } from 'node:util';
import { Platform } from 'react-native';
import { flipBytes } from '../../tests/support/flippedFile';
import { playHealthHistories } from '../../tests/support/healthHistory';
import { recordNightInBackground } from './backgroundNight';
import { measureConclusions } from './conclusions';
import { historyCounts, runHistory } from './histories';
import { runLongRecording } from './longRecording';
import { runRealKills } from './realKills';

export { beChild } from './realKills';

const OPTIONS = { short: { type: 'boolean' }, seed: { type: 'string', default: '1' }, histories: { type: 'string' } };

const HEALTH_HISTORIES = 1000;

const report = (title, counts) =>
  console.log(
    `${title}\n${Object.entries(counts)
      .map(([name, count]) => `  ${name}: ${count}`)
      .join('\n')}`,
  );

const platformOf = (seed) => (seed % 2 ? 'ios' : 'android');

export async function main(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const firstSeed = Number(values.seed);
  const size = values.short
    ? { histories: 200, kills: 11, flips: 20, nights: 2, hours: 3 }
    : { histories: 10_000, kills: 200, flips: 3000, nights: 20, hours: 24 };
  const histories = Number(values.histories ?? size.histories);
  if (![firstSeed, histories].every(Number.isInteger))
    throw Object.assign(new Error('--seed and --histories take whole numbers.'), { forUser: true });

  const counts = historyCounts();
  for (let seed = firstSeed; seed < firstSeed + histories; seed++) {
    Platform.OS = platformOf(seed);
    await runHistory(seed, counts).catch((error) => {
      console.error(`To repeat this history: npm run soak -- --seed ${seed} --histories 1`);
      throw error;
    });
  }
  report(`Random histories: ${histories}`, counts);
  if (values.histories) return;

  const nights = { samples: 0, drops: 0 };
  for (let seed = firstSeed; seed < firstSeed + size.nights; seed++) {
    Platform.OS = platformOf(seed);
    const night = await recordNightInBackground(seed, {
      model: seed % 4 < 2 ? 'extended' : 'basic',
      frozen: seed % 3 > 0,
    });
    for (const key in nights) nights[key] += night[key];
  }
  report(`Nights in the background: ${size.nights}`, nights);
  report(`Real kills: ${size.kills}`, await runRealKills(size.kills, firstSeed));
  report(`Flipped bytes: ${size.flips}`, await flipBytes(size.flips, firstSeed));
  report('Long recording', await runLongRecording(size.hours, firstSeed));
  for (const os of values.short ? [] : ['ios', 'android']) {
    Platform.OS = os;
    report(
      `Health store histories as ${os}: ${HEALTH_HISTORIES}`,
      await playHealthHistories(firstSeed, HEALTH_HISTORIES),
    );
  }
  if (!values.short) report('Conclusions about generated people', measureConclusions(30, firstSeed));
  console.log('No fault was found.');
}
