import { createPhone } from '../support/phone';
import { storeSession } from '../support/storedSessions';

let phone, id;
const notes = () => phone.state('notes');
const stored = async () => (await phone.stores.sessions.readSession(id)).note;

beforeEach(async () => {
  phone = await createPhone().setUp();
  id = await storeSession(phone, { seconds: 5, note: 'Slept badly' });
});

test('a note that is typed past its limit is not stored cut off', async () => {
  const text = 'word '.repeat(101).trim();
  for (let length = 497; length <= text.length; length++) await notes().type(id, text.slice(0, length), 'Slept badly');
  expect([await stored(), notes().text, await notes().finish(id)]).toEqual([
    'Slept badly',
    text,
    'A note can have 500 characters. This one has 504.',
  ]);
  await notes().type(id, text.slice(0, 499));
  expect([await stored(), notes().problem]).toEqual([text.slice(0, 499), null]);
});

test('what is kept of a note that is too long is the last one that was finished', async () => {
  await notes().type(id, 'Slept well', 'Slept badly');
  await notes().finish(id);
  await notes().type(id, 'z'.repeat(501));
  expect(await stored()).toBe('Slept well');
});

test('a note counts as saved only once its latest text is written', async () => {
  const first = notes().type(id, 'A');
  const second = notes().type(id, 'Ab');
  expect(notes().isSaved).toBe(false);
  await first;
  expect(notes().isSaved).toBe(false);
  await second;
  expect([notes().isSaved, await stored()]).toEqual([true, 'Ab']);
});
