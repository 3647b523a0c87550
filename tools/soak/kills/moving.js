import assert from 'node:assert/strict';
import { GUEST, profileNamed, sessionsOf } from './startingData';

const ownedByGuest = (sessions) => sessions.map((session) => ({ ...session, name: GUEST }));

async function moveAll(phone) {
  const sessions = phone.query('SELECT id FROM sessions WHERE profile_id = ?', profileNamed(phone, 'Sam').id);
  for (const { id } of sessions) await phone.commands.moveSession(id, profileNamed(phone, GUEST).id);
}

export const moving = {
  startsFrom: 'history',
  prepare: (phone) => phone.launch(),
  work: moveAll,

  async check(phone, { before }) {
    assert.deepEqual(ownedByGuest(sessionsOf(phone)), ownedByGuest(before));
    await moveAll(phone);
    assert.deepEqual(sessionsOf(phone), ownedByGuest(before));
  },
};
