import assert from 'node:assert/strict';
import path from 'node:path';
import { restoreFrom } from '../../../tests/support/backups';
import { sessionsOf } from './startingData';

const restore = (phone, { dataFolder }) => restoreFrom(phone, path.join(dataFolder, 'backup'));

export const restoring = {
  startsFrom: 'nothing',
  prepare: (phone) => phone.launch(),
  work: restore,

  async check(phone, context) {
    const { history } = context.startingSessions;
    const arrived = sessionsOf(phone);
    assert.deepEqual(
      arrived,
      history.filter(({ id }) => arrived.some((session) => session.id === id)),
    );
    if (arrived.length > 0 && arrived.length < history.length)
      assert.equal(phone.stores.unfinished.leftOver(), 'restore');
    assert.equal((await restore(phone, context)).added, history.length - arrived.length);
    assert.deepEqual(sessionsOf(phone), history);
  },
};
