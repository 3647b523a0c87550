import * as fc from 'fast-check';
import { toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { localDate } from '../../rules/text/time';
import { RESTING, createPhone } from '../support/phone';

const START = Date.UTC(2026, 11, 1);
const HOUR_MS = 3_600_000;

const anySession = fc.record({
  person: fc.nat(1),
  type: fc.constantFrom('recovery', 'recovery', 'recovery', 'spot'),
  startedAt: fc.nat(20).map((step) => START + step * 7 * HOUR_MS),
  utcOffset: fc.constantFrom(-720, 0, 840),
  peakPr: fc.integer({ min: 120, max: 130 }),
  pr60: fc.integer({ min: 110, max: 125 }),
  tagged: fc.boolean(),
});

/** Stores the sessions, and gives each person's tests, newest first. */
async function store(sessions) {
  const phone = createPhone();
  await phone.launch();
  const people = [];
  for (const name of ['Sam', 'Alex']) people.push({ id: await phone.until(phone.state('profiles').add({ name })) });
  const stored = sessions.map((session, order) => ({
    ...session,
    id: `session-${order}`,
    profileId: people[session.person].id,
    deviceId: 'sensor',
    drop: session.peakPr - session.pr60,
  }));
  for (const session of stored) {
    const samples = [0, 1, 2, 3, 60].map((second) => ({
      ...toReading({ ...RESTING, pr: second < 5 ? session.peakPr : session.pr60 }),
      second,
    }));
    const facts = { ...session, tags: session.tagged ? ['Morning'] : [] };
    await phone.until(phone.database.sessions.add([{ facts, track: trackOf(samples) }]));
  }
  const newestFirst = stored.reverse().sort((a, b) => b.startedAt - a.startedAt);
  const testsOf = ({ id }) => newestFirst.filter(({ type, profileId }) => type === 'recovery' && profileId === id);
  return { phone, people: people.map((person) => ({ ...person, tests: testsOf(person) })) };
}

const forAllHistories = (holds) =>
  fc.assert(
    fc.asyncProperty(fc.array(anySession, { maxLength: 30, size: 'max' }), async (sessions) => {
      const { phone, people } = await store(sessions);
      for (const person of people) await holds(phone, person);
    }),
    { seed: 2027, numRuns: 12 },
  );

const figures = ({ id, startedAt, utcOffset, peakPr, pr60, drop }) => ({
  id,
  startedAt,
  utcOffset,
  peakPr,
  pr60,
  drop,
});

test('a test stands beside its own profile’s previous test, best and last five', () =>
  forAllHistories(async (phone, { tests }) => {
    for (const [place, { id, drop }] of tests.entries()) {
      const session = await phone.until(phone.stores.sessions.readSession(id));
      const earlier = tests.slice(place + 1).map(figures);
      const five = earlier.slice(0, 5);
      const mean = (key) => Math.round(five.reduce((sum, test) => sum + test[key], 0) / five.length);

      expect(await phone.until(phone.stores.recoveries.readPreviousTest(session))).toEqual(earlier[0] ?? null);
      expect(await phone.until(phone.stores.recoveries.readComparison(session))).toEqual(
        earlier.length === 0
          ? null
          : {
              previous: earlier[0],
              best: earlier.find((one) => earlier.every((other) => other.drop <= one.drop)),
              isNewBest: drop > 0 && earlier.every((other) => other.drop < drop),
              average: expect.objectContaining({ peakPr: mean('peakPr'), drop: mean('drop'), count: five.length }),
            },
      );
    }
  }));

test('a session’s neighbours are those of its own profile and kind, also where they began at one moment', () =>
  forAllHistories(async (phone, { tests }) => {
    const { readSession, readNeighbours } = phone.stores.sessions;
    for (const [place, { id }] of tests.entries()) {
      expect(await phone.until(readSession(id).then(readNeighbours))).toEqual({
        previous: tests[place + 1]?.id ?? null,
        next: tests[place - 1]?.id ?? null,
      });
    }
  }));

test.each([
  { from: '2026-12-03', to: '2026-12-05' },
  { from: '0000-01-01', to: '9999-12-31' },
  { from: '2026-12-02', to: '9999-12-31', tag: 'Morning' },
])('the pages of %j hold each of the profile’s tests once', (filter) =>
  forAllHistories(async (phone, { id, tests }) => {
    const listed = [];
    for (let hasMore = true; hasMore;) {
      const page = await phone.until(phone.stores.recoveries.listTests(id, filter, { skip: listed.length, limit: 3 }));
      listed.push(...page.tests);
      hasMore = page.hasMore;
    }
    const matches = ({ startedAt, utcOffset, tagged }) => {
      const date = localDate(startedAt, utcOffset);
      return date >= filter.from && date <= filter.to && (tagged || !filter.tag);
    };
    expect(listed).toEqual(tests.filter(matches).map(figures));
  }),
);
