import { summarise } from '../../rules/samples/summariser';
import { FAST_PULSE, guessKind, isGuessedAgain, sessionDate } from '../../rules/sessions/sessionKinds';
import { recordingOf } from '../../rules/sessions/trim';
import { bytesToStore, refuseIfNoRoom } from '../../rules/storage/diskSpace';
import { phoneFiles } from '../files/phoneFiles';
import { inTransaction } from './connection';
import { readTrack } from './pieces';
import { FORMAT, stepsBetween } from './schema';
import { SELECT_SESSIONS, toSession, updateSession } from './sessionRows';

/** A session's row says all that its kind depends on, unless its pulse was ever fast. */
async function guessAgain(db, session) {
  const wasFast = session.summary.pr?.max > FAST_PULSE;
  const fastShare = wasFast ? summarise(await readTrack(db, session)).fastShare : 0;
  return guessKind(recordingOf(session), { validSeconds: session.recordedSeconds, fastShare });
}

async function reviseNights(db, firstKey) {
  const rows = await db.getAllAsync(`${SELECT_SESSIONS} WHERE key >= ? AND kind = 'night'`, [firstKey]);
  for (const night of rows.map(toSession)) {
    const kind = isGuessedAgain(recordingOf(night)) ? await guessAgain(db, night) : night.kind;
    const date = sessionDate({ ...night, kind });
    if (kind !== night.kind || date !== night.localDate) await updateSession(db, night.key, { kind, local_date: date });
  }
}

/**
 * What SQL alone cannot do for sessions that were stored in an earlier `format`. Those that a restore or a repair has
 * just added are the ones from `firstKey` on. Those of formats 1 and 2 are worked out anew from their samples.
 */
export async function upgradeSessions(db, format, firstKey = 0) {
  if (format === 3) await reviseNights(db, firstKey);
}

/** Brings the app's file from a packed `format` to today's, where it lies, in one transaction. */
export async function migrate(db, format) {
  const { count } = await db.getFirstAsync('SELECT count(*) AS count FROM sessions');
  refuseIfNoRoom(bytesToStore({ count, seconds: 0 }), await phoneFiles.freeBytes());
  await inTransaction(db, async () => {
    await db.execAsync(`${stepsBetween(format, FORMAT)}; PRAGMA user_version = ${FORMAT}`);
    await upgradeSessions(db, format);
  });
}
