import assert from 'node:assert/strict';
import { pulseAt } from '../../../tests/support/storedSessions';
import { sessionsOf } from './startingData';

const FIRST_SECONDS = 10;

export const recording = {
  startsFrom: 'history',

  async prepare(phone) {
    await phone.launch();
    await phone.advance(3000);
    await phone.state('recorder').start();
    await phone.stream(FIRST_SECONDS, pulseAt);
  },

  async work(phone, { say }) {
    for (let second = FIRST_SECONDS; second < 50; second++) {
      await phone.stream(1, pulseAt(second));
      say('sample');
    }
  },

  async check(phone, { before, said }) {
    const { id } = phone.state('recorder').session;
    await phone.state('recorder').stop();
    const pulses = (await phone.samplesOf(id)).map(({ pr }) => pr);
    assert.deepEqual(
      pulses,
      pulses.map((_, second) => pulseAt(second).pr),
    );
    assert.ok(pulses.length >= FIRST_SECONDS + said.filter((word) => word === 'sample').length, 'samples were lost');
    assert.deepEqual(
      sessionsOf(phone).filter((session) => session.id !== id),
      before,
    );
  },
};
