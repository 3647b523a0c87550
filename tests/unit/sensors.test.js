import * as fc from 'fast-check';
import { recognise, sensorOfModel } from '../../rules/sensors/catalogue';
import { createFrameFinder } from '../../rules/sensors/framing';
import { WIRE, mightySatFrame, pc60Frame } from '../fakes/wire';
import { forAll } from './properties';

function decode(model, pieces) {
  const { framing, createReader } = sensorOfModel(model);
  const finder = createFrameFinder(framing);
  const read = createReader();
  return pieces.flatMap((piece) => finder.push(piece).map(read)).filter(Boolean);
}

const bytes = (maxLength) =>
  fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0xaa, 0x55, 0x77, 8, 17, 64)), { maxLength, size: 'max' });
const reading = fc.record({
  spo2: fc.integer({ min: 1, max: 100 }),
  pr: fc.integer({ min: 25, max: 240 }),
  pi: fc.constantFrom(0.2, 3.1, 11.9),
});

test('the checksums give the catalogue values of CRC-8/MAXIM and CRC-8', () => {
  const digits = Buffer.from('123456789');
  expect(sensorOfModel('basic').framing.checksum(digits, 0, 9)).toBe(0xa1);
  expect(sensorOfModel('extended').framing.checksum(digits, 0, 9)).toBe(0xf4);
});

test.each([
  [['PC-60F_SN8812'], 'basic'],
  [[null, 'ks-60fw 0042'], 'basic'],
  [['My MIGHTYSAT Rx', null], 'extended'],
  [['OxySmart 1234'], 'basic'],
  [['PC-60NW'], undefined],
  [['Not a PC-60F'], undefined],
  [[null, null], undefined],
])('the names %j are model %s', (names, model) => expect(recognise(names)?.model).toBe(model));

describe.each(['basic', 'extended'])('%s', (model) => {
  const wire = WIRE[model];

  test('any split of a stream, noise included, decodes to the same frames', () => {
    const part = fc.oneof(
      reading.map(wire.values),
      fc.array(fc.nat(127), { minLength: 7, maxLength: 7 }).map(wire.pleth),
      bytes(9),
    );
    forAll(
      [fc.array(part, { maxLength: 30 }), fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 })],
      (parts, sizes) => {
        const stream = parts.flat();
        const pieces = [];
        for (let at = 0; at < stream.length; at += pieces.at(-1).length)
          pieces.push(stream.slice(at, at + sizes[pieces.length % sizes.length]));
        expect(decode(model, pieces)).toEqual(decode(model, [stream]));
      },
    );
  });

  test('every reading that is sent comes out', () => {
    forAll([fc.array(reading)], (readings) => {
      expect(decode(model, readings.map(wire.values))).toMatchObject(
        readings.map((one) => ({ ...one, signalOk: true })),
      );
    });
  });

  test('random bytes never throw or grow the buffer', () => {
    const { framing, createReader } = sensorOfModel(model);
    const finder = createFrameFinder(framing);
    const read = createReader();
    forAll(
      [bytes(20)],
      (piece) => {
        finder.push(piece).forEach(read);
        expect(finder.held()).toBeLessThan(68);
      },
      3000,
    );
  });

  test('any one flipped bit costs only its own frame', () => {
    const good = wire.values({ spo2: 96, pr: 70, pi: 2 });
    for (let bit = 0; bit < good.length * 8; bit++) {
      const bad = wire.values({ spo2: 80, pr: 70, pi: 2 });
      bad[bit >> 3] ^= 1 << (bit & 7);
      expect(decode(model, [bad, ...Array(6).fill(good)]).map(({ spo2 }) => spo2)).toEqual(Array(6).fill(96));
    }
  });
});

test('PC-60FW: zero is missing, any status is a poor signal, and other frames are ignored', () => {
  const frames = [
    [1, [0, 60, 0, 0, 0, 0]],
    [1, [97, 44, 1, 5, 8, 0]],
    [1, [97, 60, 0, 5, 0]],
    [0x22, [2, 0, 0, 0]],
    [2, [1, 0x85, 3, 4, 5]],
  ];
  expect(
    decode('basic', [...frames.map(([type, data]) => pc60Frame(0x0f, type, data)), pc60Frame(0xf0, 3, [0])]),
  ).toEqual([
    { spo2: null, pr: 60, pi: null, rrp: null, pvi: null, signalOk: false },
    { spo2: 97, pr: 300, pi: 0.5, rrp: null, pvi: null, signalOk: false },
    { pleth: [1, 5, 3, 4, 5] },
    { battery: 0 },
  ]);
});

test('PC-60FW: the result that a finished spot check holds is no reading, until it measures again', () => {
  const { mode, values } = WIRE.basic;
  const after = (...modes) => decode('basic', [...modes, values({ spo2: 97, pr: 60 })]);
  for (const stage of [0, 1, 2, 3, 4, 5])
    expect(after(mode('spotCheck', stage))).toMatchObject([{ spotCheck: true }, { signalOk: stage < 3 }]);

  const finished = mode('spotCheck', 5);
  expect(after(finished, mode('menu')).at(-1).signalOk).toBe(false);
  expect(after(finished, mode('spotCheck', 2)).at(-1).signalOk).toBe(true);
  expect(after(finished, mode('continuous', 5)).slice(1)).toMatchObject([{ spotCheck: false }, { signalOk: true }]);
});

test('MightySat: any flag on PVI or RRp is low confidence, and any on SpO2 or pulse a poor signal', () => {
  const values = (flags) =>
    mightySatFrame(5, [0, 0, 0, 0, flags.spo2 ?? 0, 95, 0, 61, flags.pvi ?? 0, 0, 0, 1, 1, flags.rrp ?? 0, 11]);
  expect(decode('extended', [{}, { pvi: 0x40, rrp: 4 }, { spo2: 1 }].map(values))).toMatchObject([
    { pi: 2.57, pvi: 0, pviConf: 'high', rrp: 11, rrpConf: 'high', signalOk: true },
    { pvi: 0, pviConf: 'low', rrp: null, signalOk: true },
    { spo2: 95, signalOk: false },
  ]);
});

test('MightySat: stored history is never live, and the pleth is unwrapped', () => {
  const history = mightySatFrame(6, WIRE.extended.values({ spo2: 97, pr: 60 }).slice(3, -1));
  const wave = [100, 125, 135, 200, 250, 270, 240];
  expect(decode('extended', [history, WIRE.extended.pleth(wave)])).toEqual([{ pleth: wave }]);
});
