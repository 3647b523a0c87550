import assert from 'node:assert/strict';
import { sessionsOf } from './startingData';

const save = (phone) => phone.state('recorder').stop();

export const saving = {
  startsFrom: 'unfinished',
  prepare: (phone) => phone.launch(),
  work: save,

  async check(phone, { before }) {
    await save(phone);
    assert.deepEqual(
      sessionsOf(phone),
      before.map((session) => ({ ...session, state: 'saved', summaries: 5 })),
    );
  },
};
