import * as fc from 'fast-check';
import { excerptOf, searchTerms } from '../../rules/sessions/search';
import { STANDARD_TAGS } from '../../rules/sessions/tags';
import { characterCount } from '../../rules/text/typedInput';
import { createPhone } from '../support/phone';
import { storeSession } from '../support/storedSessions';

const DAY_MS = 86_400_000;

let phone;
beforeEach(async () => {
  phone = await createPhone().setUp();
});

/** The whole list, read page by page. */
async function list(filter) {
  await phone.state('history').refresh(phone.profileId, filter);
  while (phone.state('history').hasMore) await phone.state('history').loadMore();
  return phone.state('history');
}

const found = async (text) => (await list({ text })).sessions.map(({ note, tags }) => note ?? tags[0]);

test('a search ignores letter case, accents, punctuation and Unicode form in any script, and takes no wildcard', async () => {
  const searches = {
    'Große Straße': ['STRASSE', 'groẞe', 'straße gross'],
    'Cafe\u0301 noir': ['CAFÉ', 'cafe'],
    'Новая ПОДУШКА': ['подушка', 'НОВ'],
    'Πολύς καφές': ['ΚΑΦΕΣ'],
    'İlaç aldım': ['ilac', 'ALDIM'],
    'شربت قهوة': ['قهوة'],
    よく眠れた: ['眠れ'],
    'Ｒｕｎ 5k': ['run'],
    '100% sure_ish "\\': ['100%', 'sure_ish', '"sure"'],
    'Couldn’t sleep, well rested': ["couldn't", 'couldnt', 'couldn´t', 'sleep!', 'well-rested'],
    'After COVID-19': ['covid19', 'covid 19', 'covid–19'],
    'two\nlines 🏃': ['LINES  two', '🏃'],
  };
  for (const note of Object.keys(searches)) await storeSession(phone, { seconds: 5, note });
  for (const [note, texts] of Object.entries(searches)) {
    for (const text of texts) expect([text, await found(text)]).toEqual([text, [note]]);
  }
  for (const text of ["'; DROP TABLE notes; --", 'su%e', 's_re']) expect(await found(text)).toEqual([]);
});

test('an excerpt starts within twelve characters of what was found, in any script', () => {
  const excerpt = (note, text) => excerptOf(note, searchTerms(text));
  expect(excerpt('Up early.\nCoffee at the CAFÉ first', 'first cafe')).toBe('…at the CAFÉ first');
  expect(excerpt('Stress', 'cafe')).toBeNull();
  const parts = fc.constantFrom('Straße ', 'Donaudampfschifffahrt', '昨日は', '… ', '👨‍👩‍👧', '\n', 'ﬁ', 'e\u0301 ');
  for (const lead of fc.sample(fc.array(parts, { maxLength: 12 }), { seed: 7, numRuns: 200 })) {
    const [before, after] = excerpt(`${lead.join('')}Couldn’t sleep`, "couldn't").split('Couldn’t');
    expect([characterCount(before) <= 13, after]).toEqual([true, ' sleep']);
  }
});

test('a search sees a new note and an own tag at once, and nothing of another profile', async () => {
  const profileId = await phone.state('profiles').add({ name: 'Alex' });
  await storeSession(phone, { seconds: 5, profileId, note: 'Sauna', tags: ['Sauna'] });
  const id = await storeSession(phone, { seconds: 5 });
  expect(await found('sauna')).toEqual([]);
  await phone.stores.tags.attach(id, 'Бег');
  await phone.database.notes.save(id, 'After the sauna');
  expect(await found('sauna')).toEqual(['After the sauna']);
  expect(await found('sauna БЕГ')).toEqual(['After the sauna']);
});

test('any search, tag and month list and count just the sessions that pass all three, newest first', async () => {
  const words = fc.subarray(['pillow', 'stress', 'run', 'late']);
  const tags = fc.subarray(STANDARD_TAGS, { maxLength: 3 });
  const stored = [];
  for (const [at, facts] of fc.sample(fc.record({ words, tags }), { seed: 5, numRuns: 90 }).entries()) {
    const startedAt = Date.UTC(2026, 11, 31, 12) - 3 * at * DAY_MS;
    const id = await storeSession(phone, {
      seconds: 5,
      startedAt,
      tags: facts.tags,
      note: facts.words.join(' ') || null,
    });
    const text = [...facts.words, ...facts.tags].join(' ').toLowerCase();
    stored.push({ id, text, tags: facts.tags, month: new Date(startedAt).toISOString().slice(0, 7) });
  }

  const anyOf = (values) => fc.option(fc.constantFrom(...values), { freq: 2 });
  const filters = fc.record({ terms: words, tag: anyOf(STANDARD_TAGS), month: anyOf(['2026-05', '2026-09']) });
  for (const { terms, tag, month } of fc.sample(filters, { seed: 6, numRuns: 40 })) {
    const inAnyMonth = stored.filter(
      ({ text, tags: own }) => terms.every((term) => text.includes(term)) && (!tag || own.includes(tag)),
    );
    const expected = inAnyMonth.filter((session) => !month || session.month <= month);
    const { sessions, count, total, readMonths } = await list({ text: terms.join(' '), tag, month });
    expect([sessions.map(({ id }) => id), count, total]).toEqual([expected.map(({ id }) => id), expected.length, 90]);
    expect(await readMonths()).toEqual([...new Set(inAnyMonth.map((session) => session.month))]);
  }
});
