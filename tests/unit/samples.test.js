import * as fc from 'fast-check';
import { stretchesOf } from '../../rules/limits/stretches';
import { belowLimit, nightMeasures } from '../../rules/limits/timeBelow';
import { PARAMETERS } from '../../rules/parameters';
import { PIECE_SECONDS, lostSpans, packPiece, pieceCount, unpackPieces } from '../../rules/samples/pieces';
import { isValidSample, toReading } from '../../rules/samples/readings';
import { summarise } from '../../rules/samples/summariser';
import { samplesOf, sliceTrack, trackOf } from '../../rules/samples/track';
import { anyFrame, forAll, shouldCount } from './properties';

/** Frames with their seconds. Most follow one another, and some come after a gap of up to `longestGap`. */
const anyFrames = (longestGap) =>
  fc
    .array(fc.tuple(anyFrame, fc.oneof(fc.constant(1), fc.integer({ min: 1, max: longestGap }))), {
      minLength: 1,
      maxLength: 60,
      size: 'max',
    })
    .map((steps) => {
      let second = -1;
      return steps.map(([frame, step]) => ({ ...frame, second: (second += step) }));
    });

const toSamples = (frames) => frames.map((frame) => ({ ...toReading(frame), second: frame.second }));
const piecesOf = (track) => Array.from({ length: pieceCount(track.seconds) }, (_, at) => packPiece(track, at));

test('a piece is its flags and then each parameter, with PI in hundredths and low byte first', () => {
  const frames = [
    { second: 0, spo2: 97, pr: 240, pi: 3.2, rrp: 15, pvi: 0, pviConf: 'low', signalOk: true },
    { second: 2, spo2: null, pr: 64, rrp: 4, rrpConf: 'low', signalOk: false },
  ];
  expect(Buffer.from(packPiece(trackOf(toSamples(frames)), 0)).toString('hex')).toBe(
    ['0d000a', '61ffff', 'f0ff40', '4001ffffffff', '0fff04', '00ffff'].join(''),
  );
});

test('samples come back from their pieces as they were', () => {
  forAll(
    [anyFrames(500)],
    (frames) => {
      const track = trackOf(toSamples(frames));
      expect(samplesOf(unpackPieces(piecesOf(track), track.seconds))).toEqual(toSamples(frames));
    },
    100,
  );
});

test('a lost piece is a gap, and is named by its place in the part that is read', () => {
  const share = fc.double({ min: 0, max: 0.49, noNaN: true });
  forAll(
    [fc.array(fc.boolean(), { minLength: 1, maxLength: 5 }), share, share],
    (isLost, head, tail) => {
      const whole = unpackPieces([], isLost.length * PIECE_SECONDS - 7);
      whole.flags.fill(9);
      const part = { from: Math.floor(head * whole.seconds), to: Math.ceil((1 - tail) * whole.seconds) };
      const pieces = piecesOf(whole).map((bytes, at) => (isLost[at] ? null : bytes));
      const named = new Uint8Array(part.to - part.from).fill(9);
      for (const { from, to } of lostSpans(pieces, part)) named.fill(0, from, to);
      const { flags } = sliceTrack(unpackPieces(pieces, whole.seconds), part.from, part.to);
      expect(Buffer.from(flags).equals(named)).toBe(true);
      expect(lostSpans(pieces, part).filter(({ from, to }) => from < 0 || to > named.length || from >= to)).toEqual([]);
    },
    100,
  );
});

test('figures are of the values that count, and there is none without such a value', () => {
  forAll([anyFrames(20)], (frames) => {
    const samples = toSamples(frames);
    const valid = samples.filter(isValidSample);
    const { summary, ...counts } = summarise(trackOf(samples));
    expect(counts).toMatchObject({
      sampleCount: samples.length,
      validCount: valid.length,
      validSeconds: (valid.at(-1)?.second ?? -1) + 1,
    });
    for (const { key } of PARAMETERS) {
      const values = frames.filter((frame) => shouldCount(frame, key)).map((frame) => frame[key]);
      const avg = expect.closeTo(values.reduce((total, value) => total + value, 0) / values.length, 9);
      const figures = { min: Math.min(...values), avg, max: Math.max(...values), count: values.length };
      expect(summary[key]).toEqual(values.length > 0 ? figures : null);
    }
  });
});

test('the stored time and times below any limit are those of its stretches', () => {
  forAll([anyFrames(13), fc.integer({ min: 75, max: 99 })], (frames, low) => {
    const track = trackOf(toSamples(frames));
    const stretches = stretchesOf(track, { spo2: { low, high: 100 } }).spo2;
    expect(belowLimit(summarise(track).spo2Below, low)).toEqual({
      seconds: stretches.reduce((total, { seconds }) => total + seconds, 0),
      times: stretches.length,
    });
  });
});

test('a night has a time below, zero too, only while it has SpO2 and a limit for it', () => {
  const night = (spo2) => summarise(trackOf(toSamples([{ second: 0, spo2, pr: 60, signalOk: true }])));
  const limits = { spo2: { low: 90, high: 100 } };
  expect(nightMeasures(night(90), limits)).toEqual({ lowest: 90, timeBelow: 0, timesBelow: 0 });
  expect(nightMeasures(night(89), limits)).toEqual({ lowest: 89, timeBelow: 1, timesBelow: 1 });
  expect(nightMeasures(night(89), {})).toEqual({ lowest: 89, timeBelow: null, timesBelow: null });
  expect(nightMeasures(night(null), limits)).toEqual({ lowest: null, timeBelow: null, timesBelow: null });
});
