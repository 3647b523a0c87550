// Usage: npm run soak -- [--short] [--seed N] [--histories N] [--only PART]...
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

const OPTIONS = {
  short: { type: 'boolean' },
  seed: { type: 'string', default: '1' },
  histories: { type: 'string' },
  only: { type: 'string', multiple: true },
};

const FULL = { histories: 10_000, nights: 20, kills: 200, flips: 3000, hours: 24, health: 1000, conclusions: 30 };
const SHORT = { histories: 200, nights: 2, kills: 11, flips: 20, hours: 3 };

const report = (title, counts) =>
  console.log(
    `${title}\n${Object.entries(counts)
      .map(([name, count]) => `  ${name}: ${count}`)
      .join('\n')}`,
  );

const platformOf = (seed) => (seed % 2 ? 'ios' : 'android');

/** Each takes its size and the first seed. */
const PARTS = {
  async histories(size, firstSeed) {
    const counts = historyCounts();
    for (let seed = firstSeed; seed < firstSeed + size; seed++) {
      Platform.OS = platformOf(seed);
      await runHistory(seed, counts).catch((error) => {
        console.error(`To repeat this history: npm run soak -- --seed ${seed} --histories 1`);
        throw error;
      });
    }
    report(`Random histories: ${size}`, counts);
  },

  async nights(size, firstSeed) {
    const nights = { samples: 0, drops: 0 };
    for (let seed = firstSeed; seed < firstSeed + size; seed++) {
      Platform.OS = platformOf(seed);
      const night = await recordNightInBackground(seed, {
        model: seed % 4 < 2 ? 'extended' : 'basic',
        frozen: seed % 3 > 0,
      });
      for (const key in nights) nights[key] += night[key];
    }
    report(`Nights in the background: ${size}`, nights);
  },

  kills: async (size, seed) => report(`Real kills: ${size}`, await runRealKills(size, seed)),
  flips: async (size, seed) => report(`Flipped bytes: ${size}`, await flipBytes(size, seed)),
  hours: async (size, seed) => report('Long recording', await runLongRecording(size, seed)),

  async health(size, seed) {
    for (const os of ['ios', 'android']) {
      Platform.OS = os;
      report(`Health store histories as ${os}: ${size}`, await playHealthHistories(seed, size));
    }
  },

  conclusions: (size, seed) => report('Conclusions about generated people', measureConclusions(size, seed)),
};

const refusal = (message) => Object.assign(new Error(message), { forUser: true });

export async function main(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const seed = Number(values.seed);
  const sizes = values.histories ? { histories: Number(values.histories) } : values.short ? SHORT : FULL;
  const parts = values.only ?? Object.keys(PARTS);
  if (![seed, sizes.histories].every(Number.isInteger)) throw refusal('--seed and --histories take whole numbers.');
  if (!parts.every((part) => PARTS[part])) throw refusal(`--only takes one of: ${Object.keys(PARTS).join(', ')}.`);

  for (const part of parts) if (sizes[part]) await PARTS[part](sizes[part], seed);
  console.log('No fault was found.');
}
