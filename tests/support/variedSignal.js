import { createRandom } from './random';

/** Seeded frames with drift, dips, dropouts and unsettled stretches, one for each call. Each seed is another person. */
export function variedSignal(seed) {
  const random = createRandom(seed);
  const usual = {
    spo2: random.int(93, 98),
    pr: random.int(48, 150),
    pi: random.int(5, 140) / 10,
    rrp: random.int(9, 22),
    pvi: random.int(8, 28),
  };
  const now = { ...usual };
  const left = { dip: 0, dropout: 0, unsettled: 30 };

  const wander = (key, size) => (now[key] += (usual[key] - now[key]) * 0.01 + (random.next() - 0.5) * size);
  function during(spell, chance, longest) {
    if (random.chance(chance)) left[spell] = random.int(3, longest);
    return left[spell]-- > 0;
  }

  return () => {
    const grade = during('unsettled', 0.004, 90) ? 'low' : 'high';
    return {
      spo2: Math.min(100, Math.round(wander('spo2', 0.4) - (during('dip', 0.001, 30) ? 5 : 0))),
      pr: Math.round(wander('pr', 4)),
      pi: Math.max(0.05, Math.round(wander('pi', 0.4) * 100) / 100),
      rrp: Math.max(4, Math.round(wander('rrp', 1))),
      rrpConf: grade,
      pvi: Math.max(0, Math.round(wander('pvi', 2))),
      pviConf: grade,
      signalOk: !during('dropout', 0.001, 20),
    };
  };
}
