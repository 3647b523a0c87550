import path from 'node:path';
import { withScratchFolder } from '../../tools/node/scratch';
import { playHealthHistory } from '../support/healthHistory';

const RUNS = Number(process.env.RUNS ?? 1000);

test(`${RUNS} histories of faults, moves, removals and restores leave the health store with just what it is owed`, async () => {
  const seen = { kills: 0, synced: 0, rewritten: 0, moved: 0, removed: 0, restored: 0 };
  await withScratchFolder(async (folder) => {
    for (let seed = 0; seed < RUNS; seed++) {
      expect([seed, await playHealthHistory(seed, seen, path.join(folder, 'backup.db'))]).toEqual([seed, []]);
    }
  });
  expect(Object.entries(seen).filter(([, count]) => count < RUNS / 20)).toEqual([]);
}, 900_000);
