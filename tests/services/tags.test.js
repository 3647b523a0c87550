import { STANDARD_TAGS, firstFewTags } from '../../rules/sessions/tags';
import { createPhone } from '../support/phone';

let phone;
let tags;
let id;

beforeEach(async () => {
  phone = await createPhone().setUp();
  tags = phone.stores.tags;
  id = await phone.record(6);
});

const tagsOn = async (sessionId) => (await phone.stores.sessions.readSession(sessionId)).tags;
const ownTags = async (profileId = phone.profileId) => (await tags.readTags(profileId)).slice(STANDARD_TAGS.length);

test.each(['=1+1', '<b>', 'قهوة', "'); DROP TABLE tags; --", '%', '__proto__', '👨‍👩‍👧'.repeat(24)])(
  '%s stays text',
  async (name) => {
    await tags.attach(id, name);
    expect([await tagsOn(id), await ownTags()]).toEqual([[name], [name]]);
    await phone.state('history').refresh(phone.profileId, { tag: name });
    expect(phone.state('history').sessions).toHaveLength(1);
    await tags.detach(id, name);
    expect([await tagsOn(id), await ownTags()]).toEqual([[], [name]]);
  },
);

test('a name that differs only in case, spacing or composition is the same tag', async () => {
  for (const name of ['Café au lait', ' CAFE\u0301  au\tlait ', 'poor SLEEP', 'Poor\u200b sleep'])
    await tags.attach(id, name);
  expect([await tagsOn(id), await ownTags()]).toEqual([['Café au lait', 'Poor sleep'], ['Café au lait']]);
});

test('an empty name, a long one and a taken one are refused, with the reason', async () => {
  await tags.attach(id, 'Run');
  await expect(tags.attach(id, ' \u200b ')).rejects.toThrow('Enter a name for the tag.');
  await expect(tags.attach(id, 'x'.repeat(25))).rejects.toThrow('A tag can have 24 characters. This one has 25.');
  await expect(tags.rename(phone.profileId, 'Run', 'stress')).rejects.toThrow(
    'There is already a tag called “Stress”.',
  );
  await expect(tags.rename(phone.profileId, 'Stress', 'Worry')).rejects.toThrow('Only your own tags');
  await tags.rename(phone.profileId, 'Run', 'RUN');
  expect([await tagsOn(id), await ownTags()]).toEqual([['RUN'], ['RUN']]);
});

test('renaming and removing reach all of a profile’s sessions, and no other profile’s', async () => {
  const second = await phone.record(6);
  const otherProfile = await phone.until(phone.state('profiles').add({ name: 'Alex' }));
  await phone.until(phone.commands.switchProfile(otherProfile));
  const other = await phone.record(6);
  for (const session of [id, second, other]) await tags.attach(session, 'Run');
  await tags.attach(id, 'Swim');
  const state = () => Promise.all([...[id, second, other].map(tagsOn), ownTags(), ownTags(otherProfile)]);

  await tags.rename(phone.profileId, 'Run', 'Jog');
  expect(await state()).toEqual([['Jog', 'Swim'], ['Jog'], ['Run'], ['Jog', 'Swim'], ['Run']]);
  await tags.rename(otherProfile, 'Run', 'Jog');
  await tags.remove(phone.profileId, 'Jog');
  expect(await state()).toEqual([['Swim'], [], ['Jog'], ['Swim'], ['Jog']]);
});

test('an own tag goes with a session that is moved, and stays behind only if another session has it', async () => {
  const alex = await phone.until(phone.state('profiles').add({ name: 'Alex' }));
  for (const name of ['Insulin', 'Run', 'Stress']) await tags.attach(id, name);
  await tags.attach(await phone.record(6), 'Run');
  await phone.until(phone.commands.moveSession(id, alex));
  expect([await tagsOn(id), await ownTags(), await ownTags(alex)]).toEqual([
    ['Insulin', 'Run', 'Stress'],
    ['Run'],
    ['Insulin', 'Run'],
  ]);
});

test('the tags that a person uses most come first, and a session’s own do not change the order', async () => {
  const others = [await phone.record(6), await phone.record(6)];
  for (const other of others) await tags.attach(other, 'Run');
  await tags.attach(others[0], 'Alcohol');
  await tags.attach(id, 'Unwell');
  const byUse = await tags.readByUse(await phone.stores.sessions.readSession(id));
  expect([byUse.slice(0, 3), byUse.at(-1)]).toEqual([['Run', 'Alcohol', 'Morning'], 'Unwell']);
});

test('a result offers as many tags as it has room for, and always one', () => {
  const long = '👨‍👩‍👧'.repeat(24);
  expect([STANDARD_TAGS, ['a', 'b', 'c', 'd', 'e'], [long, 'Run']].map(firstFewTags)).toEqual([
    ['Morning', 'After exercise', 'Poor sleep'],
    ['a', 'b', 'c', 'd'],
    [long],
  ]);
});

test('a profile has up to 100 tags of its own, and can still use those', async () => {
  for (let count = 0; count < 100; count++) await tags.attach(id, `Tag ${count}`);
  await expect(tags.attach(id, 'One more')).rejects.toThrow('A profile can have 100 tags of its own.');
  const other = await phone.record(6);
  for (const name of ['tag 7', 'Stress']) await tags.attach(other, name);
  expect([await tagsOn(other), (await ownTags()).length]).toEqual([['Stress', 'Tag 7'], 100]);
});
