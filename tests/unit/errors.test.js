import { Refusal, explain, isDamage, isDiskFull } from '../../rules/errors';

const android = (cause) => `Call to function 'FileSystemFile.copy' has been rejected.\n→ Caused by: ${cause}`;
const ios = (cause) =>
  `FunctionCallException: Calling the 'copy' function has failed (at ExpoModulesCore/Function.swift:123)\n→ Caused by: UnableToCopyException: ${cause} (at ExpoFileSystem/File.swift:12)`;

test.each([
  [android('java.io.IOException: The drive was taken out'), 'The phone reported: The drive was taken out'],
  [ios('The drive was taken out'), 'The phone reported: The drive was taken out'],
  [android('Error code \u0005: database is locked'), 'The phone reported: database is locked'],
  [android('Error code \u001a: file is not a database'), /is damaged/],
  [android('java.io.IOException: write failed: ENOSPC (No space left on device)'), /storage is full/],
  [ios('The file “a.db” doesn’t exist.'), /no longer there/],
  [android('open failed: EACCES (Permission denied)'), /does not let the app/],
  ['API call quota exceeded', 'The phone reported: API call quota exceeded'],
])('%j is explained without the library’s own words', (message, expected) => {
  expect(explain(new Error(message))).toMatch(expected);
  expect(explain(new Error(message))).not.toMatch(/function|Exception|\.swift|Caused|not a database/);
});

test.each(['database disk image is malformed', 'no space'])('a user’s words, “%s”, decide nothing', (words) => {
  const errors = [
    new Refusal(`There is already a profile called ${words}.`),
    new Error(ios(`The file “${words}.csv” doesn’t exist.`)),
    new Error(android(`java.io.FileNotFoundException: /storage/${words}.csv: open failed: ENOENT (No such file)`)),
  ];
  expect(errors.filter((error) => isDamage(error) || isDiskFull(error))).toEqual([]);
  for (const error of errors.slice(1)) expect(explain(error)).toMatch('no longer there');
});

test('a browser’s full storage is known by the error’s name', () => {
  expect(explain(Object.assign(new Error('It failed.'), { name: 'QuotaExceededError' }))).toMatch('storage is full');
});
