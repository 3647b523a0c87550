import { COLUMNS, createTrack, sampleAt, setSample } from './track';

// An arrival is stored as whole numbers: its place in the recording, its time, its reading as a track would hold it,
// and a checksum. An arrival that only marks a link being lost or made has flags of 0, as a gap does.

export const ARRIVAL_COLUMNS = ['number', 'at', ...COLUMNS, 'checksum'];

const scratch = createTrack(1);

/** FNV-1a, a number at a time. A change in any one of them changes the result. */
function hash(start, numbers) {
  let sum = start;
  for (let i = 0; i < numbers.length; i++) sum = Math.imul(sum ^ numbers[i], 0x01000193);
  return sum;
}

/** Turns the arrivals of one recording into rows and back. The checksum covers the recording's `id` too. */
export function arrivalRows(id) {
  const start = hash(0x811c9dc5, new TextEncoder().encode(id));

  return {
    /** The values of `ARRIVAL_COLUMNS`, in that order. */
    toRow({ at, reading }, number) {
      if (reading) setSample(scratch, 0, reading);
      const values = [number, at, ...COLUMNS.map((name) => (reading ? scratch[name][0] : 0))];
      return [...values, hash(start, values)];
    },

    /** Takes a row by its columns' names, and gives null for a damaged one. */
    fromRow(row) {
      const values = ARRIVAL_COLUMNS.map((name) => row[name]);
      if (!values.every(Number.isInteger) || values.pop() !== hash(start, values)) return null;
      for (let i = 0; i < COLUMNS.length; i++) scratch[COLUMNS[i]][0] = row[COLUMNS[i]];
      return { at: row.at, reading: sampleAt(scratch, 0) };
    },
  };
}
