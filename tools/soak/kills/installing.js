import assert from 'node:assert/strict';

export const installing = {
  startsFrom: 'nothing',
  work: (phone) => phone.launch(),

  async check(phone) {
    await phone.state('profiles').add({ name: 'Sam' });
    await phone.pair(phone.sensor);
    assert.equal((await phone.samplesOf(await phone.record(5))).length, 5);
  },
};
