import assert from 'node:assert/strict';
import { filesHolding, upkeepDone } from '../../../tests/support/storedSessions';
import { GUEST, GUEST_NOTE, profileNamed, sessionsOf } from './startingData';

async function erase(phone) {
  await phone.commands.deleteProfile(profileNamed(phone, GUEST).id);
  await upkeepDone(phone);
}

export const erasing = {
  startsFrom: 'history',
  prepare: (phone) => phone.launch(),
  work: erase,

  async check(phone, { before }) {
    if (profileNamed(phone, GUEST)) {
      assert.deepEqual(sessionsOf(phone), before);
      await erase(phone);
    }
    assert.deepEqual(
      sessionsOf(phone),
      before.filter(({ name }) => name !== GUEST),
    );
    assert.deepEqual([GUEST, GUEST_NOTE].flatMap(filesHolding), []);
  },
};
