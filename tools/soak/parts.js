import { Platform } from 'react-native';
import { everyPointOf, failOnce } from '../../tests/support/failOnce';
import { flipBytes } from '../../tests/support/flippedFile';
import { playHealthHistories } from '../../tests/support/healthHistory';
import { recordNightInBackground } from './backgroundNight';
import { measureConclusions } from './conclusions';
import { historyCounts, runHistory } from './histories';
import { runLongRecording } from './longRecording';
import { runRealKills } from './realKills';

const platformOf = (seed) => (seed % 2 ? 'ios' : 'android');

async function runHistories(count, firstSeed) {
  const counts = historyCounts();
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    Platform.OS = platformOf(seed);
    await runHistory(seed, counts).catch((error) => {
      console.error(`The fault is in the history of seed ${seed}.`);
      throw error;
    });
  }
  return counts;
}

async function runNights(count, firstSeed) {
  const counts = { samples: 0, drops: 0 };
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    Platform.OS = platformOf(seed);
    const model = seed % 4 < 2 ? 'extended' : 'basic';
    const night = await recordNightInBackground(seed, { model, frozen: seed % 3 > 0 });
    for (const key in counts) counts[key] += night[key];
  }
  return counts;
}

/** Any four seeds in a row try every point, on both platforms. */
async function runFailures(count, firstSeed) {
  let points = 0;
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    Platform.OS = platformOf(seed);
    points += (await failOnce(everyPointOf(Math.floor(seed / 2) % 2, 2))).points;
  }
  return { points };
}

const healthAs = (os) => ({
  title: `Health store histories as ${os}`,
  full: 1000,
  slice: 250,
  run(count, firstSeed) {
    Platform.OS = os;
    return playHealthHistories(firstSeed, count);
  },
});

/**
 * `run(count, firstSeed)` throws at a fault, and otherwise gives what it counted. `full` and `short` are the counts of
 * the two soaks. A part with a `slice` uses one seed for each run, so it can be cut into slices of that many. Those
 * that cannot come first, so that no core waits for them at the end.
 */
export const PARTS = {
  kills: { title: 'Real kills', full: 200, short: 11, run: runRealKills },
  conclusions: { title: 'Rounds of generated people', full: 30, run: measureConclusions },
  hours: { title: 'Hours of one recording', full: 24, short: 3, run: runLongRecording },
  failures: { title: 'Quarters of the storage failures', full: 4, slice: 1, run: runFailures },
  flips: { title: 'Flipped bytes', full: 3000, short: 20, slice: 250, run: flipBytes },
  nights: { title: 'Nights in the background', full: 20, short: 2, slice: 5, run: runNights },
  healthKit: healthAs('ios'),
  healthConnect: healthAs('android'),
  histories: { title: 'Random histories', full: 10_000, short: 200, slice: 250, run: runHistories },
};
