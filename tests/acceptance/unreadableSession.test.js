import path from 'node:path';
import { disk } from '../fakes/sqliteNative';
import { damageSession } from '../support/damage';
import { EMPTY_HISTORY, getLive } from './flows';
import { samplesOf } from './nights';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

const app = createPhoneApp();
const DEMO_DATABASE = 'demo.db';

test.each([
  ['a page of its samples', (db, file) => damageSession(file, db.prepare('SELECT id FROM sessions').pluck().get())],
  ['its samples to an earlier repair', (db) => db.exec('UPDATE sessions SET is_damaged = 1; DELETE FROM samples')],
])('a session that has lost %s says that it cannot be read, keeps its figures, and can be deleted', async (_, harm) => {
  await getLive(app);
  await app.demo('addSessions', [
    { type: 'spot', startedAt: app.now(), utcOffset: 0, samples: samplesOf(2000, () => ({})) },
  ]);
  const db = disk.open(DEMO_DATABASE);
  db.pragma('wal_checkpoint(TRUNCATE)');
  harm(db, path.join(disk.folder, DEMO_DATABASE));
  await app.relaunch();

  await app.tab('History');
  await app.press(/Long recording/);
  app.sees('This session cannot be read');
  app.shows('series-spo2', /Average97\.0/);
  app.has('chart-spo2', 0);
  await app.press('Delete');
  await app.press('Delete');
  app.sees(EMPTY_HISTORY);
});
