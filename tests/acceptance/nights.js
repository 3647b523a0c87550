import { toReading } from '../../rules/samples/readings';
import { FRAME } from './flows';

/** 22:50 on the 4th, in a zone an hour east of UTC. */
const BEDTIME = { startedAt: Date.UTC(2027, 0, 4, 21, 50), utcOffset: 60 };

/** `changeAt(second)` gives what differs from the usual frame, or null where there is no sample. */
export const samplesOf = (seconds, changeAt) =>
  Array.from({ length: seconds }, (_, second) => second)
    .filter((second) => changeAt(second) !== null)
    .map((second) => ({ ...toReading({ ...FRAME, ...changeAt(second) }), second }));

/** Stores sessions, each `{ samples }` and whatever else differs from a night's, and opens the newest. */
export async function openStored(app, ...sessions) {
  await app.demo(
    'addSessions',
    sessions.map((session) => ({ type: 'spot', ...BEDTIME, ...session })),
  );
  await app.tab('History');
  await app.press(sessions.at(-1).type === 'recovery' ? /Jan 5/ : /Night · /);
  await app.has('chart-spo2', 1);
}

/** Two recovery tests, a day apart. */
export const TWO_TESTS = [0, 1].map((day) => ({
  type: 'recovery',
  startedAt: Date.UTC(2027, 0, 4 + day, 17),
  samples: samplesOf(63, (second) => ({ pr: Math.round(70 + 95 * Math.exp(-second / (130 - 30 * day))), rrp: 32 })),
}));
