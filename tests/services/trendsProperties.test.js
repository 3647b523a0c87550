// Trends and the usual range against a plain calculation from the frames, over random histories.
import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { datesOfRange } from '../../rules/trends/dateRanges';
import { MEASURE } from '../../rules/trends/measures';
import { usualOf } from '../../rules/trends/usualRange';
import { createPhone } from '../support/phone';
import { anyFrame, shouldCount } from '../unit/properties';

const NOW = Date.UTC(2027, 2, 14, 20);
const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const KEYS = ['spo2', 'pr', 'pi', 'rrp', 'pvi'];
const TAGS = ['Caffeine', '=1+1', 'قهوة'];
const GOOD = { spo2: 95, pr: 70, signalOk: true };

const zone = fc.constantFrom(-720, -480, 0, 345, 780, 840);
const often = (usual, rare) => fc.oneof({ arbitrary: fc.constant(usual), weight: 5 }, rare);
const anySession = fc.record({
  owner: often(0, fc.constantFrom(1, 2)),
  movedTo: often(null, fc.constantFrom(0, 1, 2)),
  deleted: often(false, fc.boolean()),
  hoursAgo: fc.oneof(...[40, 800, 3000].map((max) => fc.noBias(fc.integer({ min: 0, max })))),
  utcOffset: zone,
  kind: fc.noBias(fc.constantFrom('reading', 'reading', 'reading', 'night', 'night', 'workout', 'recovery')),
  longFor: fc.integer({ min: 7200, max: 9000 }),
  drop: fc.integer({ min: -5, max: 60 }),
  frames: fc.array(anyFrame, { minLength: 1, maxLength: 12 }),
  tags: fc.noBias(fc.subarray(TAGS)),
});
const anyHistory = fc.array(anySession, { minLength: 20, maxLength: 130, size: 'max' });

const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
const close = (value) => expect.closeTo(value, 8);
const dayOf = (at, offset) => Math.floor((at + offset * 60_000) / DAY);

/** Stores the history through the app, and gives what should be left of it. */
async function store(phone, history) {
  const profileIds = [];
  for (const name of ['Ann', 'Bo', 'Cy']) profileIds.push(await phone.state('profiles').add({ name }));
  const kept = [];
  for (const [
    n,
    { owner, movedTo, deleted, hoursAgo, utcOffset, kind, longFor, drop, tags, ...rest },
  ] of history.entries()) {
    const frames = [...rest.frames, GOOD];
    const lastSecond = kind === 'night' ? longFor : frames.length - 1;
    const samples = frames.map((frame, at) => ({ ...toReading(frame), second: frame === GOOD ? lastSecond : at }));
    const endedAt = NOW - hoursAgo * HOUR - n;
    const startedAt = endedAt - (lastSecond + 1) * 1000;
    const [id, type] = [randomUUID(), kind === 'recovery' ? kind : 'spot'];
    const recovery = kind === 'recovery' ? { peakPr: 160, pr60: 160 - drop, drop } : null;
    const facts = { id, type, profileId: profileIds[owner], deviceId: 'sensor', startedAt, utcOffset, recovery, tags };
    await phone.database.sessions.add([{ facts, track: trackOf(samples) }]);
    if (kind === 'workout' || kind === 'night') await phone.database.sessions.setKind(id, kind);
    if (movedTo !== null && movedTo !== owner) await phone.commands.moveSession(id, profileIds[movedTo]);
    if (deleted) await phone.until(phone.commands.deleteSession(id));

    const values = Object.fromEntries(
      KEYS.map((key) => [
        key,
        recovery ? [] : frames.filter((frame) => shouldCount(frame, key)).map((frame) => frame[key]),
      ]),
    );
    values.drop = recovery ? [drop] : [];
    const day = dayOf(kind === 'night' ? endedAt + 3 * HOUR : startedAt, utcOffset);
    if (!deleted) kept.push({ id, profileId: profileIds[movedTo ?? owner], kind, startedAt, day, tags, values });
  }
  return profileIds.map((profileId) => ({
    profileId,
    sessions: kept.filter((session) => session.profileId === profileId).sort((a, b) => a.startedAt - b.startedAt),
  }));
}

const passes =
  ({ kind, tag }) =>
  (session) =>
    (!kind || session.kind === kind) && (!tag || session.tags.includes(tag));

/** A date's nights as one session, with all their values and tags. */
function joinNights(sessions) {
  const nights = sessions.filter(({ kind }) => kind === 'night');
  const whole = [...new Set(nights.map(({ day }) => day))]
    .sort((a, b) => a - b)
    .map((day) => {
      const parts = nights.filter((night) => night.day === day);
      const values = Object.fromEntries(KEYS.map((key) => [key, parts.flatMap((part) => part.values[key])]));
      return { kind: 'night', day, values, tags: parts.flatMap(({ tags }) => tags) };
    });
  return [...sessions.filter(({ kind }) => kind !== 'night'), ...whole];
}

function plainTrend(sessions, key) {
  const counted = sessions.filter(({ values }) => values[key].length > 0);
  const days = [...new Set(counted.map(({ day }) => day))].sort((a, b) => a - b);
  const means = days.map((day) => mean(counted.filter((one) => one.day === day).flatMap(({ values }) => values[key])));
  return {
    count: counted.length,
    days: days.map((day, at) => ({ day, value: close(means[at]) })),
    figures: days.length
      ? { min: close(Math.min(...means)), avg: close(mean(means)), max: close(Math.max(...means)) }
      : null,
  };
}

const averagesOf = (sessions, key) =>
  sessions.filter(({ values }) => values[key].length).map(({ values }) => mean(values[key]));

function plainUsual(sessions, key, session) {
  const { kind, day, startedAt } = session;
  const ofKind = joinNights(sessions).filter(passes({ kind }));
  const [value] = averagesOf(kind === 'night' ? ofKind.filter((one) => one.day === day) : [session], key);
  if (value === undefined || kind === 'workout') return undefined;
  const ago = (one) => (kind === 'night' ? day - one.day : (startedAt - one.startedAt) / DAY);
  const earlier = ofKind.filter((one) => ago(one) > 0 && ago(one) <= 90).slice(-30);
  const { median } = usualOf(MEASURE[key], averagesOf(earlier, key));
  return expect.objectContaining({ value: close(value), median: median && close(median) });
}

const KINDS = ['reading', 'night', 'workout', 'recovery'];
const FILTERS = KINDS.flatMap((kind) => [{ kind }, { kind, tag: kind === 'night' ? '=1+1' : 'قهوة' }]);
const HISTORIES = fc.sample(fc.record({ history: anyHistory, utcOffset: zone }), { seed: 2027, numRuns: 3 });

describe.each(HISTORIES)('history $#', ({ history, utcOffset }) => {
  const today = dayOf(NOW, utcOffset);
  let phone;
  let trends;
  let profiles;

  beforeAll(async () => {
    phone = createPhone({ start: NOW });
    await phone.launch();
    trends = phone.stores.trends;
    profiles = await store(phone, history);
    Object.assign(phone.time, { utcOffset, wallBase: NOW - phone.time.awake });
  });

  async function forEachProfile(check) {
    for (const { profileId, sessions } of profiles) {
      const within = (range) => sessions.filter(({ day }) => !range || (day > today - range && day <= today + 1));
      await check({ profileId, sessions, within });
    }
  }

  test('daily values and the range’s figures, of one kind alone', () =>
    forEachProfile(async ({ profileId, within }) => {
      for (const days of [7, 30, 90, null]) {
        for (const filter of FILTERS) {
          const read = await trends.readRange(profileId, { ...filter, ...datesOfRange({ days }, trends.today()) });
          const sessions = joinNights(within(days)).filter(passes(filter));
          const others = joinNights(within(days)).filter((one) => one.kind === filter.kind && !passes(filter)(one));
          expect(read.count).toBe(sessions.length);
          for (const key of filter.kind === 'recovery' ? ['drop'] : KEYS) {
            expect(read.trends[key]).toMatchObject(plainTrend(sessions, key));
            if (filter.tag) expect(read.trends[key].without).toMatchObject(plainTrend(others, key));
          }
        }
      }
    }));

  test('the earlier sessions that each one is set beside', () =>
    forEachProfile(async ({ sessions }) => {
      for (const session of sessions) {
        const { usual } = await trends.readUsual(await phone.stores.sessions.readSession(session.id));
        expect(KEYS.map((key) => usual[key])).toEqual(KEYS.map((key) => plainUsual(sessions, key, session)));
      }
    }));

  test('the kinds that a profile has, and the commonest to open on', () =>
    forEachProfile(async ({ profileId, sessions }) => {
      const countOf = (kind) => sessions.filter(passes({ kind })).length;
      const { kinds, choice } = await trends.readOpening(profileId);
      expect(kinds).toEqual(KINDS.filter(countOf));
      expect(countOf(choice.kind)).toBe(Math.max(...KINDS.map(countOf)));
    }));
});
