import assert from 'node:assert/strict';
import { sessionsOf } from './startingData';

const save = (phone) => phone.state('recorder').stop();

export const saving = {
  startsFrom: 'unfinished',
  prepare: (phone) => phone.launch(),
  work: save,

  async check(phone, { before }) {
    await save(phone);
    const added = sessionsOf(phone).filter(({ id }) => !before.some((session) => session.id === id));
    assert.deepEqual([sessionsOf(phone).length, added.map(({ samples }) => samples)], [before.length + 1, [2000]]);
    assert.deepEqual(phone.query('SELECT 1 FROM recordings'), []);
  },
};
