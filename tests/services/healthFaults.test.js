import { playHealthHistory } from '../support/healthHistory';

const RUNS = Number(process.env.RUNS ?? 1000);

test(`${RUNS} histories of faults, moves and removals leave the health store with exactly what it is owed`, async () => {
  const seen = { kills: 0, synced: 0, rewritten: 0, moved: 0, removed: 0 };
  for (let seed = 0; seed < RUNS; seed++) expect([seed, await playHealthHistory(seed, seen)]).toEqual([seed, []]);
  expect(Object.entries(seen).filter(([, count]) => count < RUNS / 4)).toEqual([]);
}, 600_000);
