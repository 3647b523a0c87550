import * as fc from 'fast-check';
import { fitNote } from '../../rules/text/typedInput';
import { createPhone } from '../support/phone';
import { storeSession } from '../support/storedSessions';

let phone, id;
const notes = () => phone.state('notes');
const stored = async () => (await phone.stores.sessions.readSession(id)).note;

beforeEach(async () => {
  phone = await createPhone().setUp();
  id = await storeSession(phone, { seconds: 5, note: 'Slept badly' });
});

test('a field takes as much of what is put in as there is room for, anywhere, and loses nothing that it held', () => {
  const textOf = (characters, length) => Array.from({ length }, (_, at) => characters[at % characters.length]);
  const edits = fc.tuple(fc.integer({ min: 470, max: 500 }), fc.nat(500), fc.nat(40));
  for (const [length, at, added] of fc.sample(edits, { seed: 8, numRuns: 200 })) {
    const held = textOf(['a', ' ', '👨‍👩‍👧', 'e\u0301', '\n'], length);
    const withNew = (count) => [...held.slice(0, at), ...textOf(['x', '🇳🇿', '眠'], count), ...held.slice(at)].join('');
    expect(fitNote(withNew(added), held.join(''))).toBe(withNew(Math.min(added, 500 - length)));
  }
  expect(fitNote(`Fine${'\u0301'.repeat(1e5)}`, 'Fine')).toBe('Fine');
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
