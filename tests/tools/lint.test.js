import { spawnSync } from 'node:child_process';

const LACKING = [
  'Buffer.from(a)',
  'a.toSorted()',
  'Object.groupBy(a, a)',
  'Map.groupBy(a, a)',
  'Array.fromAsync(a)',
  'a.values().map(a)',
  'a.matchAll(a).toArray()',
  '/[a]/v',
  "new RegExp(a, 'gv')",
  'RegExp.escape(a)',
  'new FinalizationRegistry(a)',
  'new Intl.Segmenter()',
];
const PRESENT = ['Object.values(a).map(a)', '[...a.values()].map(a)', 'new Intl.DateTimeFormat()'];

test.each(['rules', 'theme'])('ESLint refuses what Hermes lacks, in %s/', (folder) => {
  const lines = [...LACKING, ...PRESENT];
  const input = `export default (a) => [${lines.join(',\n')}];`;
  const args = ['eslint', '--stdin', '--stdin-filename', `${folder}/sample.js`, '--format', 'json'];
  const [report] = JSON.parse(spawnSync('npx', args, { input }).stdout);
  const refused = report.messages.filter(({ message }) => message.includes('Hermes lacks'));
  expect(refused.map(({ line }) => lines[line - 1])).toEqual(LACKING);
});
