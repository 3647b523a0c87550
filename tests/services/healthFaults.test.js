import { playHealthHistories } from '../support/healthHistory';

const RUNS = 40;

test('histories of faults, moves, trims and restores leave the health store with just what it is owed', async () => {
  const seen = await playHealthHistories(1, RUNS);
  expect(Object.entries(seen).filter(([, count]) => count < RUNS / 20)).toEqual([]);
}, 60_000);
