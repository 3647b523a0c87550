import { samplesOf } from './nights';

const DAY_MS = 86_400_000;
const NIGHT_SECONDS = 1800;

/** Stores sessions for the active profile. Each is `{ daysAgo, hour, seconds, changeAt }`, and any other facts. */
export async function addStored(app, sessions) {
  const midnight = Math.floor((await app.now()) / DAY_MS) * DAY_MS;
  const build = ({ daysAgo, hour = 7, seconds = 10, changeAt = () => ({}), ...facts }) => ({
    type: 'spot',
    utcOffset: 0,
    startedAt: midnight - daysAgo * DAY_MS + hour * 3_600_000,
    samples: samplesOf(seconds, changeAt),
    ...facts,
  });
  await app.demo('addSessions', sessions.map(build));
}

/** Readings on the `count` days before today, with pulses from 60 to 64. */
export const mornings = (count) =>
  Array.from({ length: count }, (_, n) => ({
    daysAgo: n + 1,
    changeAt: () => ({ pr: 60 + (n % 5), spo2: 96 + (n % 2) }),
  }));

/** A short night with `dips` of 20 seconds each, down to `lowest`. */
export const night = (daysAgo, dips, lowest) => ({
  daysAgo,
  hour: 1,
  seconds: NIGHT_SECONDS,
  changeAt: (second) => (second % 100 >= 80 && second < dips * 100 ? { spo2: lowest } : {}),
});

/** Opens the last of a kind that History shows, of those whose row goes on as the pattern `rest` has it. */
export async function openOfKind(app, label, rest = '') {
  await app.tab('History');
  await app.press(new RegExp(`${label} · ${rest}`));
}
