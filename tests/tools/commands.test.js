import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { withScratchFolder } from '../../tools/node/scratch';
import { WIRE } from '../fakes/wire';

const run = (...args) =>
  spawnSync(process.execPath, ['--expose-gc', 'tools/node/run.js', ...args], { encoding: 'utf8' });

const replay = (text) =>
  withScratchFolder((folder) => {
    fs.writeFileSync(path.join(folder, 'trace.jsonl'), text);
    return run('tools/replay/replay.js', path.join(folder, 'trace.jsonl'));
  });

const FIRST = '{"at":0,"sensor":"PC-60F_SN1"}';

test('a short soak finds no fault', () => {
  const { status, stdout, stderr } = run('tools/soak/soak.js', '--short');
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  expect(stdout).toMatch(/Real kills: [1-9]\d[^]*Random histories: 200[^]*No fault was found/);
}, 600_000);

test('replay plays a trace as Windows saves it', async () => {
  const hex = Buffer.from(WIRE.basic.values({ spo2: 89, pr: 60, pi: 2 }))
    .toString('hex')
    .toUpperCase();
  const events = [
    { at: 6000, press: 'record' },
    ...[0, 1, 2, 3, 4].map((n) => ({ at: 6200 + n * 1000, hex })),
    { at: 11_000, press: 'stop' },
  ];
  const { stdout } = await replay(`\uFEFF${[FIRST, '', ...events.map((event) => JSON.stringify(event))].join('\r\n')}`);
  expect(JSON.parse(stdout)).toMatchObject({
    session: { type: 'spot' },
    samples: [0, 1000, 2000, 3000, 4000].map((t) => ({ t, spo2: 89 })),
    summary: { spo2: { avg: 89 }, pvi: null },
    alarmsRaised: { spo2: 1, pr: 0 },
  });
});

test.each([
  ['', 'Line 1: the trace is empty.'],
  ['{"at":0,"sensor":"Toaster"}', 'Line 1: "Toaster" is not a supported sensor.'],
  ['{"at":0,"sensor":"MightySat","zone":"Mars/Olympus"}', 'Line 1: "zone" must be a time zone'],
  [`${FIRST}\n{"at":5,`, 'Line 2: not JSON.'],
  [`${FIRST}\n\n{"at":5,"hex":"abc"}`, 'Line 3: "hex" must be pairs of hexadecimal digits.'],
  [`${FIRST}\n{"at":9,"link":"lost"}\n{"at":5,"link":"back"}`, 'Line 3: "at" goes back in time'],
  [
    `${FIRST}\n{"at":9,"threshold":{"parameter":"pr","low":90,"high":80,"enabled":true}}`,
    'Line 2: The low limit must be below',
  ],
])('replay refuses %j', async (text, message) => {
  expect(await replay(text)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(message) });
});
