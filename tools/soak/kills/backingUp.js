import assert from 'node:assert/strict';
import path from 'node:path';
import { fileSystem } from '../../../tests/fakes/fileSystem';
import { backUpTo, restoreFrom } from '../../../tests/support/backups';
import { createPhone } from '../../../tests/support/phone';
import { sessionsOf } from './startingData';

export const backingUp = {
  startsFrom: 'history',
  prepare: (phone) => phone.launch(),

  work(phone, { folder }) {
    phone.state('backup').begin();
    fileSystem.picks = folder;
    return phone.until(phone.state('backup').save());
  },

  async check(phone, { before, folder }) {
    assert.deepEqual([sessionsOf(phone), fileSystem.cachedFiles()], [before, []]);
    const backup = path.join(folder, 'second try');
    assert.deepEqual(await backUpTo(phone, backup), { losses: null });

    const newPhone = createPhone();
    await newPhone.launch();
    await restoreFrom(newPhone, backup);
    assert.deepEqual(sessionsOf(newPhone), before);
  },
};
