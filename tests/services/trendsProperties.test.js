// Trends, the usual range and History against a plain calculation from the frames, over random histories.
import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { toReading } from '../../rules/readings';
import { summariseSamples } from '../../rules/summariser';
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
  kind: fc.noBias(fc.constantFrom('short', 'short', 'short', 'long', 'long', 'recovery')),
  longFor: fc.integer({ min: 1799, max: 30_000 }),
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
    const lastSecond = kind === 'long' ? longFor : frames.length - 1;
    const samples = frames.map((frame, at) => ({ ...toReading(frame), second: frame === GOOD ? lastSecond : at }));
    const endedAt = NOW - hoursAgo * HOUR - n;
    const startedAt = endedAt - (lastSecond + 1) * 1000;
    const [id, type] = [randomUUID(), kind === 'recovery' ? kind : 'spot'];
    const recovery = kind === 'recovery' ? { peakPr: 160, pr60: 160 - drop, drop } : null;
    await phone.database.recordings
      .writerFor({ id, type, profileId: profileIds[owner], deviceId: 'sensor', startedAt, utcOffset })
      .save({ samples, results: summariseSamples(samples), recovery });
    for (const tag of tags) await phone.stores.tags.attach(id, tag);
    if (movedTo !== null && movedTo !== owner) await phone.commands.moveSession(id, profileIds[movedTo]);
    if (deleted) await phone.until(phone.commands.deleteSession(id));

    const values = Object.fromEntries(
      KEYS.map((key) => [
        key,
        recovery ? [] : frames.filter((frame) => shouldCount(frame, key)).map((frame) => frame[key]),
      ]),
    );
    values.drop = recovery ? [drop] : [];
    const day = dayOf(kind === 'long' ? endedAt : startedAt, utcOffset);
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

function plainTrend(sessions, key) {
  const counted = sessions.filter(({ values }) => values[key].length > 0);
  const days = [...new Set(counted.map(({ day }) => day))].sort((a, b) => a - b);
  const means = days.map((day) => mean(counted.filter((one) => one.day === day).flatMap(({ values }) => values[key])));
  return {
    days: days.map((day, at) => ({ day, value: close(means[at]) })),
    figures: days.length
      ? { min: close(Math.min(...means)), avg: close(mean(means)), max: close(Math.max(...means)) }
      : null,
  };
}

const averagesOf = (sessions, key) =>
  sessions.filter(({ values }) => values[key].length).map(({ values }) => mean(values[key]));

function plainUsual(sessions, key, kind, at) {
  const earlier = sessions.filter((one) => one.kind === kind && one.startedAt < at && at - one.startedAt <= 90 * DAY);
  const averages = averagesOf(earlier.slice(-30), key).sort((a, b) => a - b);
  if (averages.length < 7) return { missing: 7 - averages.length };
  const reaching = (tenths) => averages.find((_, place) => (place + 1) * 10 >= tenths * averages.length);
  return { low: close(reaching(1)), high: close(reaching(9)), missing: 0 };
}

function plainTagLines(sessions, key) {
  return TAGS.flatMap((tag) => {
    const [tagged, untagged] = [true, false].map((has) =>
      averagesOf(
        sessions.filter(({ tags }) => tags.includes(tag) === has),
        key,
      ),
    );
    if (tagged.length < 5 || untagged.length < 5) return [];
    const side = (averages) => ({ mean: close(mean(averages)), count: averages.length });
    return [{ tag, tagged: side(tagged), untagged: side(untagged) }];
  });
}

const FILTERS = [{}, { kind: 'long' }, { tag: '=1+1' }, { kind: 'short', tag: 'قهوة' }];
const HISTORIES = fc.sample(fc.record({ history: anyHistory, utcOffset: zone }), { seed: 2027, numRuns: 6 });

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
      const within = (range) =>
        sessions.filter(({ day }) => range === 'all' || (day > today - Number(range) && day <= today + 1));
      await check({ profileId, sessions, within });
    }
  }

  test('daily values and the range’s figures', () =>
    forEachProfile(async ({ profileId, within }) => {
      for (const range of ['7', '30', '90', 'all']) {
        for (const filter of FILTERS) {
          const read = await trends.readRange(profileId, trends.datesOf(range), filter);
          for (const key of [...KEYS, 'drop']) {
            expect(read[key]).toMatchObject(plainTrend(within(range).filter(passes(filter)), key));
          }
          expect((await trends.readView(profileId, 'pr', range, filter)).trend).toEqual(read.pr);
        }
      }
    }));

  test('the usual range, of each session and of today', () =>
    forEachProfile(async ({ profileId, sessions }) => {
      for (const { id, kind, startedAt } of sessions) {
        const usual = await trends.readUsualFor(await phone.stores.sessions.readSession(id));
        const plain = Object.fromEntries(KEYS.map((key) => [key, plainUsual(sessions, key, kind, startedAt)]));
        expect(usual).toEqual(kind === 'recovery' ? null : plain);
      }
      for (const kind of ['short', 'long']) {
        const { usual } = await trends.readView(profileId, 'pr', 'all', { kind });
        expect(usual).toEqual(sessions.some(passes({ kind })) ? plainUsual(sessions, 'pr', kind, NOW) : null);
      }
    }));

  test('the tag lines', () =>
    forEachProfile(async ({ profileId, within }) => {
      for (const range of ['7', '30', 'all']) {
        for (const [key, kind] of [
          ['pr', 'short'],
          ['pvi', 'short'],
          ['spo2', 'long'],
          ['drop', 'recovery'],
        ]) {
          const { lines } = await trends.readTagComparisons(profileId, key, trends.datesOf(range), kind);
          expect(lines).toEqual(plainTagLines(within(range).filter(passes({ kind })), key));
        }
      }
    }));

  test('History under each filter, and the kinds that Trends finds', () =>
    forEachProfile(async ({ profileId, sessions, within }) => {
      for (const filter of [...FILTERS, { kind: 'recovery' }]) {
        await phone.state('history').refresh(profileId, filter);
        while (phone.state('history').hasMore) await phone.state('history').loadMore();
        const ids = sessions.filter(passes(filter)).map(({ id }) => id);
        expect(phone.state('history').sessions.map(({ id }) => id)).toEqual(ids.reverse());
      }
      const has = (kind) => within('7').some(passes({ kind }));
      expect(await trends.readView(profileId, 'pr', '7')).toMatchObject({
        kinds: ['short', 'long'].filter(has),
        leavesOutTests: has('recovery'),
      });
    }));
});
