import { PARAMETERS, mapParameters } from '../parameters';
import { VITAL_PARAMETERS, quality } from './readings';

// A *track* holds a session's samples by second: `{ seconds, flags }`, and an array of values for each parameter.
// Its arrays are stored as they are, so what follows is part of the file format. A value is a whole number of its
// smallest unit, and the highest number that its array can hold means that it is missing.

const SIGNAL_OK = 1;
const LOW_CONFIDENCE = { rrp: 2, pvi: 4 };
export const HAS_SAMPLE = 8;
const ALL_FLAGS = 16;

const FIELD = mapParameters(({ key, decimals, range, confidence }) => {
  const scale = 10 ** decimals;
  const Column = range[1] * scale < 255 ? Uint8Array : Uint16Array;
  const missing = 256 ** Column.BYTES_PER_ELEMENT - 1;
  return { key, scale, Column, missing, confidence: confidence?.sample, lowBit: LOW_CONFIDENCE[key] ?? 0 };
});
export const FIELDS = Object.values(FIELD);

/** The names of a track's arrays. */
export const COLUMNS = ['flags', ...FIELDS.map(({ key }) => key)];

export function createTrack(seconds) {
  const values = mapParameters(({ key }) => new FIELD[key].Column(seconds).fill(FIELD[key].missing));
  return { seconds, flags: new Uint8Array(seconds), ...values };
}

/** It shares the memory of `track`. */
export function sliceTrack(track, from, to) {
  const columns = COLUMNS.map((name) => [name, track[name].subarray(from, to)]);
  return { seconds: columns[0][1].length, ...Object.fromEntries(columns) };
}

/** Each of the reading's values is null or within its valid range. */
export function setSample(track, second, reading) {
  let flags = reading.signalOk ? HAS_SAMPLE | SIGNAL_OK : HAS_SAMPLE;
  for (let i = 0; i < FIELDS.length; i++) {
    const { key, scale, missing, confidence, lowBit } = FIELDS[i];
    const value = reading[key];
    track[key][second] = value === null ? missing : Math.round(value * scale);
    if (confidence && reading[confidence] === 'low') flags |= lowBit;
  }
  track.flags[second] = flags;
}

export const hasSampleAt = (track, second) => (track.flags[second] & HAS_SAMPLE) !== 0;

/** Null in a gap. */
export function sampleAt(track, second) {
  if (!hasSampleAt(track, second)) return null;
  const flags = track.flags[second];
  const sample = { second, signalOk: (flags & SIGNAL_OK) !== 0 };
  for (let i = 0; i < FIELDS.length; i++) {
    const { key, scale, missing, confidence, lowBit } = FIELDS[i];
    const stored = track[key][second];
    sample[key] = stored === missing ? null : stored / scale;
    if (confidence) sample[confidence] = stored === missing ? null : flags & lowBit ? 'low' : 'high';
  }
  return sample;
}

/** The samples are in order, and the track ends with the last. */
export function trackOf(samples) {
  const track = createTrack((samples.at(-1)?.second ?? -1) + 1);
  for (const sample of samples) setSample(track, sample.second, sample);
  return track;
}

export function samplesOf(track, from = 0, to = track.seconds) {
  const samples = [];
  for (let second = from; second < to; second++) {
    const sample = sampleAt(track, second);
    if (sample) samples.push(sample);
  }
  return samples;
}

// What `quality` says of a parameter's value under each set of flags, so that no loop has to make samples to ask it.
const EVERY_FLAG = createTrack(ALL_FLAGS);
EVERY_FLAG.flags.forEach((_, flags) => (EVERY_FLAG.flags[flags] = flags));
for (const { key } of PARAMETERS) EVERY_FLAG[key].fill(0);
const GRADES = mapParameters((parameter) =>
  Array.from(EVERY_FLAG.flags, (flags) => quality(sampleAt(EVERY_FLAG, flags), parameter)),
);

/** Calls `visit(second, value)` for each of a parameter's values whose quality is `grade`: 'good' or 'low'. */
export function forEachValue(track, { key }, grade, visit, from = 0, to = track.seconds) {
  const { scale, missing } = FIELD[key];
  const { flags, [key]: values } = track;
  const grades = GRADES[key];
  for (let second = from; second < to; second++) {
    if (grades[flags[second]] === grade && values[second] !== missing) visit(second, values[second] / scale);
  }
}

/**
 * `{ min, avg, max, count }` of the values whose quality is `grade`, or null. The sum is of whole numbers, so it is exact.
 * It makes no call for each second, so it is several times faster than `forEachValue`.
 */
export function figuresOf(track, { key }, grade = 'good', from = 0, to = track.seconds) {
  const { scale, missing } = FIELD[key];
  const { flags, [key]: values } = track;
  const grades = GRADES[key];
  let min = missing;
  let max = 0;
  let total = 0;
  let count = 0;
  for (let second = from; second < to; second++) {
    const value = values[second];
    if (grades[flags[second]] !== grade || value === missing) continue;
    if (value < min) min = value;
    if (value > max) max = value;
    total += value;
    count += 1;
  }
  return count === 0 ? null : { min: min / scale, avg: total / count / scale, max: max / scale, count };
}

/** Whether that second has a valid sample. */
export function isValidAt(track, second) {
  for (let i = 0; i < VITAL_PARAMETERS.length; i++) {
    const { key } = VITAL_PARAMETERS[i];
    if (GRADES[key][track.flags[second]] === 'good' && track[key][second] !== FIELD[key].missing) return true;
  }
  return false;
}
