import assert from 'node:assert/strict';
import path from 'node:path';
import { disk } from '../../../tests/fakes/disk';
import { LATE_NAME, profileNamed, sessionsOf } from './startingData';

/** The first launch on a file that is old or damaged, with a last change that is still in its WAL. */
const rebuilding = (startsFrom, { kept }) => ({
  startsFrom,
  work: (phone) => phone.launch(),

  check(phone, { before }) {
    assert.deepEqual(sessionsOf(phone), before);
    assert.ok(profileNamed(phone, LATE_NAME), 'what was in the WAL is lost');
    assert.equal(phone.state('recorder').because, 'killed');
    const others = disk.files().filter((file) => /aside|damaged/.test(path.basename(file)));
    assert.equal(others.length, kept);
  },
});

export const upgradingFormat1 = rebuilding('format1', { kept: 0 });
export const upgradingFormat2 = rebuilding('format2', { kept: 0 });
export const repairing = rebuilding('damaged', { kept: 1 });
