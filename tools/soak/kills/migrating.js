import assert from 'node:assert/strict';
import { upkeepDone } from '../../../tests/support/storedSessions';
import { sessionsOf } from './startingData';

/** The first launch on a file of format 1, and the rewrite behind it. */
export const migrating = {
  startsFrom: 'format1',

  async work(phone) {
    await phone.launch();
    await upkeepDone(phone);
  },

  check(phone, { before }) {
    assert.deepEqual(sessionsOf(phone), before);
    assert.deepEqual(phone.query('PRAGMA auto_vacuum'), [{ auto_vacuum: 2 }]);
  },
};
