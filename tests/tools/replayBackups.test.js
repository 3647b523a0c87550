import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { withScratchFolder } from '../../tools/node/scratch';
import { NAME } from '../fixtures/releasedData';

/** As if it were called from `folder`. */
function replay(folder, ...steps) {
  const lines = [{ at: 0, sensor: 'MightySat' }, ...steps.map((step) => ({ at: 6000, ...step }))];
  fs.writeFileSync(path.join(folder, 'trace'), lines.map((line) => JSON.stringify(line)).join('\n'));
  const options = { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } };
  return spawnSync(process.execPath, ['tools/node/run.js', 'tools/replay/replay.js', 'trace'], options);
}

test('replay restores, backs up, and says why a file was refused', () =>
  withScratchFolder((folder) => {
    new Database(path.join(folder, 'old')).exec(fs.readFileSync('tests/fixtures/format-1.sql', 'utf8')).close();
    const { stdout } = replay(folder, { restore: 'old' }, { backup: 'new' }, { restore: 'new' }, { restore: 'trace' });
    expect(JSON.parse(stdout)).toMatchObject({
      restores: [{ added: 2 }, { added: 0 }, { added: 0, problem: expect.stringMatching('not a backup') }],
      profiles: [
        { name: 'Sam', sessions: [{ type: 'spot' }, { type: 'recovery' }] },
        { name: NAME, sessions: [] },
      ],
    });
  }));

test('replay names the line of a file that is not there', () =>
  withScratchFolder((folder) => {
    expect(replay(folder, { restore: 'gone' })).toMatchObject({
      status: 1,
      stderr: 'Line 2: there is no file gone.\n',
    });
  }));
