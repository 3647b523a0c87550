import * as fc from 'fast-check';
import { distinctName, freeName, sameName } from '../../rules/profiles/profileNames';
import { nameProblem } from '../../rules/text/typedInput';
import { disk } from '../fakes/sqliteNative';
import { DATABASE, createPhone } from '../support/phone';

let phone, sam, alex;
const profiles = () => phone.state('profiles');
const recorder = () => phone.state('recorder');
const storeActiveId = (value) =>
  Object.defineProperty(phone, 'storedActiveId', { value, writable: true, configurable: true });

/** The stored id cannot be read at the next launch, and can be again after it. */
async function relaunchUnableToRead(failure) {
  const stored = phone.storedActiveId;
  Object.defineProperty(phone, 'storedActiveId', { get: failure, set: storeActiveId, configurable: true });
  await phone.relaunch();
  if (Object.getOwnPropertyDescriptor(phone, 'storedActiveId').get) storeActiveId(stored);
  await phone.advance(2000);
}

const fails = () => {
  throw new Error('The manifest cannot be read.');
};

describe('on a phone', () => {
  beforeEach(async () => {
    phone = await createPhone().setUp();
    sam = phone.profileId;
    alex = await profiles().add({ name: 'Alex' });
  });

  test.each([
    ['fails', fails],
    ['never answers', () => new Promise(() => {})],
    ['finds nothing', () => null],
  ])(
    'when reading the active profile %s, nothing is stored or recorded until the user has chosen',
    async (_, failure) => {
      await phone.commands.switchProfile(alex);
      await relaunchUnableToRead(failure);
      await profiles().add({ name: 'Kim' });
      expect([profiles().undecided, phone.storedActiveId]).toEqual([true, alex]);
      await expect(recorder().start()).rejects.toThrow('Choose a profile first.');

      await phone.commands.switchProfile(sam);
      const session = await phone.stores.sessions.readSession(await phone.record(5));
      expect([profiles().undecided, phone.storedActiveId, session.profileId]).toEqual([false, sam, sam]);
    },
  );

  test('with one profile there is nothing to ask', async () => {
    await phone.commands.deleteProfile(sam);
    await relaunchUnableToRead(fails);
    expect(profiles()).toMatchObject({ undecided: false, activeId: alex });
  });

  test.each([
    ['names another profile', () => storeActiveId(sam) && phone.relaunch()],
    ['cannot be read', () => relaunchUnableToRead(fails)],
  ])(
    'after a crash the offer, the profile and the limits are one person’s, though the stored id %s',
    async (_, relaunch) => {
      await phone.commands.switchProfile(alex);
      await phone.state('thresholds').save(alex, 'pr', { low: 70, high: 90, enabled: true });
      await recorder().start();
      await phone.stream(10);
      await relaunch();
      await phone.stream(3);
      expect([recorder().session.profileId, profiles().activeId, profiles().undecided]).toEqual([alex, alex, false]);
      expect(phone.state('alarms').alarms).toMatchObject([{ limit: 70 }]);

      await expect(phone.commands.switchProfile(sam)).rejects.toThrow('Save or discard');
      await phone.until(recorder().stop());
      await phone.commands.switchProfile(sam);
      expect(profiles().activeId).toBe(sam);
    },
  );

  test('a name that another profile has is refused, also when two are saved at once', async () => {
    await expect(profiles().add({ name: ' SAM ' })).rejects.toThrow('already a profile called Sam');
    await expect(phone.commands.updateProfile(alex, { name: 'sam' })).rejects.toThrow('already a profile');
    const results = await Promise.allSettled([profiles().add({ name: 'Kim' }), profiles().add({ name: 'kim' })]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    await phone.commands.updateProfile(sam, { name: 'SAM' });
    expect(profiles().profiles.map(({ name }) => name)).toEqual(['SAM', 'Alex', 'Kim']);
  });

  test('two profiles that an earlier release gave one name can still be edited and told apart', async () => {
    disk.open(DATABASE).exec("UPDATE profiles SET name = 'Sam'");
    await phone.relaunch();
    await phone.commands.updateProfile(alex, { name: 'Sam', birthYear: 1990 });
    await phone.commands.updateProfile(sam, { name: 'Samuel' });
    expect(profiles().profiles).toMatchObject([{ name: 'Samuel' }, { name: 'Sam', birthYear: 1990 }]);
  });

  test('a moved session takes its count, its place in History and Trends, its note and its tags along', async () => {
    const [moved, kept] = [await phone.record(5, { pr: 80 }), await phone.record(5, { pr: 60 })];
    await phone.state('notes').type(moved, 'After the stairs');
    await phone.database.tags.attach(moved, ['Morning', 'Yoga', 'Sauna']);
    await phone.database.tags.attach(kept, ['Yoga']);
    disk.open(DATABASE).prepare("INSERT INTO tags (profile_id, name) VALUES (?, 'sauna')").run(alex);
    await phone.commands.moveSession(moved, alex);
    await phone.commands.moveSession(moved, alex);

    async function seenBy(profileId) {
      await phone.state('history').refresh(profileId);
      const { sessions, count } = phone.state('history');
      const trends = phone.stores.trends;
      const { days } = (await trends.readRange(profileId, { kind: 'reading', from: null, to: trends.today() })).trends
        .pr;
      return {
        count,
        sessions: sessions.map(({ id, note, tags }) => [id, note, [...tags].sort()]),
        days: days.map(({ value }) => value),
        ownTags: phone
          .query('SELECT name FROM tags WHERE profile_id = ? ORDER BY name', profileId)
          .map(({ name }) => name),
      };
    }
    expect(await seenBy(sam)).toEqual({
      count: 1,
      sessions: [[kept, null, ['Yoga']]],
      days: [60],
      ownTags: ['Yoga'],
    });
    expect(await seenBy(alex)).toEqual({
      count: 1,
      sessions: [[moved, 'After the stairs', ['Morning', 'Yoga', 'sauna']]],
      days: [80],
      ownTags: ['Yoga', 'sauna'],
    });

    await phone.commands.deleteProfile(sam);
    await phone.advance(5000);
    expect(await phone.samplesOf(moved)).toHaveLength(5);
  });

  test('a moved result stays on Live, and a move is refused once the session or the profile is gone', async () => {
    const id = await phone.record(5);
    await phone.commands.moveSession(id, alex);
    expect(recorder().outcome).toMatchObject({ sessionId: id });
    await phone.commands.deleteProfile(sam);
    await expect(phone.commands.moveSession(id, sam)).rejects.toThrow('That profile has been deleted.');
    await phone.commands.deleteSession(id);
    await expect(phone.commands.moveSession(id, alex)).rejects.toThrow('This session has been deleted.');
  });

  test('a result that was given to someone else leaves Live when their profile is deleted', async () => {
    await phone.commands.moveSession(await phone.record(5), alex);
    await phone.commands.deleteProfile(alex);
    expect(recorder().outcome).toBeNull();
  });
});

test.each([
  ['Zoë', 'Zoe\u0308', true],
  ['Straße', 'STRASSE', true],
  ['ΟΔΥΣΣΕΥΣ', 'οδυσσευς', true],
  ['Ｓａｍ', 'S\u200bam', true],
  ['Mary  Ann', 'mary\u00a0ann', true],
  ['Zoë', 'Zoe', false],
  ['Mary Ann', 'Maryann', false],
])('%s and %s are the same name: %s', (one, other, same) => expect(sameName(one, other)).toBe(same));

test('profiles that share a name are told apart by their birth years, or else by their places', () => {
  const people = [
    ['Sam', 1950],
    ['Jo', 1980],
    ['sam', null],
    ['Sam', 1990],
    ['Sam', 1990],
  ];
  const all = people.map(([name, birthYear], id) => ({ id, name, birthYear }));
  expect(all.map((profile) => distinctName(profile, all))).toEqual([
    'Sam (born 1950)',
    'Jo',
    'sam (profile 3)',
    'Sam (profile 4)',
    'Sam (profile 5)',
  ]);
});

test('a free name is valid and differs from all that are taken', () => {
  const anyName = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 30, size: 'max' })
    .filter((name) => !nameProblem(name) && name === name.trim());
  fc.assert(
    fc.property(anyName, fc.integer({ min: 0, max: 11 }), (name, copies) => {
      const taken = [];
      for (let copy = 0; copy <= copies; copy++) {
        const free = freeName(name, taken);
        expect([nameProblem(free), taken.some((other) => sameName(other, free))]).toEqual([null, false]);
        taken.push(free);
      }
      expect(taken[0]).toBe(name);
    }),
    { seed: 1 },
  );
});
