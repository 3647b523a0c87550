import { SEARCH_PAUSE_MS } from '../../rules/sessions/search';
import { samplesOf } from './nights';

const DAY_MS = 86_400_000;

/** Stores sessions that began at 07:30 UTC, `daysAgo`. Each may have `seconds`, `changeAt` and facts of its own. */
export async function addToHistory(app, sessions) {
  const today = Math.floor((await app.now()) / DAY_MS) * DAY_MS + 7.5 * 3_600_000;
  const stored = sessions.map(({ daysAgo, seconds = 8, changeAt = () => ({}), ...facts }) => ({
    type: 'spot',
    startedAt: today - daysAgo * DAY_MS,
    utcOffset: 0,
    samples: samplesOf(seconds, changeAt),
    ...facts,
  }));
  await app.demo('addSessions', stored);
}

export async function searchFor(app, text) {
  await app.type('Search notes and tags', text);
  await app.wait(SEARCH_PAUSE_MS);
}

/** A test, a night with two minutes at 84 and half a minute at 91, and readings back to 2024. */
export const MIXED_HISTORY = [
  { daysAgo: 1, tags: ['Morning', 'Poor sleep'], note: 'Up early for the train.\nCoffee at the CAFÉ first.' },
  { daysAgo: 2, type: 'recovery', seconds: 63, changeAt: (second) => ({ pr: second < 30 ? 160 : 126 }) },
  {
    daysAgo: 5,
    utcOffset: -8 * 60,
    seconds: 2 * 3600,
    changeAt: (second) => ({ spo2: second < 120 ? 84 : second < 150 ? 91 : 96 }),
  },
  { daysAgo: 7, tags: ['Stress'] },
  { daysAgo: 300, note: 'Новая подушка' },
  { daysAgo: 1000, tags: ['Caffeine'] },
];
