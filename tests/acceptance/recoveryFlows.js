import { toReading } from '../../rules/samples/readings';
import { FRAME, send, stream } from './flows';

const DAY_MS = 86_400_000;

/** Stores tests for the active profile, each `[peak, pulse at 60 s]`, a day apart and with the last one yesterday. */
export async function addTests(app, results) {
  const now = await app.now();
  const sessions = results.map(([peak, after], place) => ({
    type: 'recovery',
    startedAt: now - (results.length - place) * DAY_MS,
    utcOffset: 0,
    samples: Array.from({ length: 63 }, (_, second) => ({
      ...toReading({ ...FRAME, pr: second < 5 ? peak : after }),
      second,
    })),
  }));
  await app.demo('addSessions', sessions);
}

/** From Live to five seconds into a test. */
export async function startTest(app, peak = 160) {
  await app.press('Recovery Test');
  await send(app, { pr: peak });
  await app.press('Start');
  await stream(app, 5, { pr: peak });
}
