import { recoveryResult } from '../../rules/recording/recovery';
import { toReading } from '../../rules/samples/readings';
import { tagProblem } from '../../rules/sessions/tags';
import { formatDuration, formatElapsed } from '../../rules/text/time';
import { birthYearProblem, cleanName, nameProblem, parseBirthYear, parseNumber } from '../../rules/text/typedInput';
import { keepTogether } from '../../rules/text/wording';

test.each([
  [' 3,5 ', 3.5],
  ['.5', 0.5],
  ['9 0', 90],
  ['\u200f٣٫٥', 3.5],
  ['۹۵', 95],
  ['१९८४', 1984],
  ['１２０．５', 120.5],
  ['𝟡𝟘', 90],
  ['', NaN],
  ['1e2', NaN],
  ['0x10', NaN],
  ['1,2,3', NaN],
])('%j is read as %d', (text, number) => expect(parseNumber(text)).toBe(number));

test('a name has 1 to 30 characters as a reader counts them', () => {
  expect(nameProblem('e\u0301'.repeat(30))).toBeNull();
  expect(nameProblem('👩🏽‍🚀'.repeat(31))).toBe('A name can have 30 characters. This one has 31.');
  for (const invisible of [' \u200b\n', '\u3164', '\u115f\u1160', '\uffa0 \u2800', '\ufe0f']) {
    expect([nameProblem(invisible), tagProblem(invisible)]).toEqual(['Enter a name.', 'Enter a name for the tag.']);
  }
  expect(tagProblem('Stress\u3164', ['Stress'])).toMatch(/already a tag/);
  expect(cleanName('  Ana\n\0María ')).toBe('Ana María');
});

test('a birth year is empty or within the last 120 years', () => {
  const accepted = (text) => birthYearProblem(parseBirthYear(text), 2027) === null;
  expect(['', ' ', '1907', '2027', '١٩٨٠'].filter(accepted)).toHaveLength(5);
  expect(['1906', '2028', '84', '1984.5', 'x'].filter(accepted)).toEqual([]);
});

test('lengths of time', () => {
  expect([0, 65, 3600, 86_400].map(formatElapsed)).toEqual(['0:00', '1:05', '1:00:00', '24:00:00']);
  expect([0, 60, 65, 3725].map(formatDuration)).toEqual(['0 s', '1 min', '1 min 5 s', '1 h 2 min']);
});

describe('a recovery result', () => {
  const resultOf = (pulses) =>
    recoveryResult(
      Object.entries(pulses).map(([second, pr]) => ({ ...toReading({ pr, signalOk: true }), second: Number(second) })),
    );

  test('takes only its two windows, and rounds before subtracting', () => {
    expect(resultOf({ 0: 150, 4: 155, 5: 200, 57: 30, 58: 120, 62: 121, 63: 30 })).toEqual({
      peakPr: 155,
      pr60: 121,
      drop: 34,
    });
  });

  test('keeps a drop below zero', () => expect(resultOf({ 2: 90, 60: 95 }).drop).toBe(-5));

  test('names the missing window', () => {
    expect(resultOf({ 5: 150, 60: 100 }).problem).toBe('There was no valid pulse in the first 5 seconds.');
    expect(resultOf({ 0: 150, 60: 300 }).problem).toBe('There was no valid pulse between seconds 58 and 62.');
  });
});

test.each([
  'Night · 10:30_PM · 3_h_30_min',
  'Dec_7, 2026 – Jan_6, 2027',
  '7_Dec 2026',
  '1_min_4_s below 90%, min_86, 61_bpm in 2 hours',
])('a line of %s does not break at an underscore', (text) => {
  expect(keepTogether(text.replaceAll('_', ' '))).toBe(text.replaceAll('_', '\u00a0'));
});
