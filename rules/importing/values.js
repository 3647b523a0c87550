import { PARAMETERS } from '../parameters';
import { isValidSample, toReading } from '../samples/readings';
import { createTrack, setSample } from '../samples/track';

const MOST_REMEMBERED = 5000;
const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?(?=\s*(%|bpm|[a-z ]*\/? ?min)?$)/;
// O2 Insight's mark for no pulse, once a spreadsheet has grouped its digits. It would pass for a pulse of 65.5.
const NO_PULSE = /^65\D535$/;
const SPREADSHEET_ERROR = /^#/;

// A spreadsheet writes true and false in its own language.
const TRUE = ['true', '1', 'wahr', 'vrai', 'verdadero', 'vero', 'verdadeiro', 'waar', 'sant', 'prawda', 'истина'];
const FALSE = ['false', '0', 'falsch', 'faux', 'falso', 'onwaar', 'falskt', 'fałsz', 'ложь'];
const CONFIDENCES = ['high', 'low', ''];

const tidy = (cell) => cell.slice(0, 40).normalize('NFKC').trim().toLowerCase();

/** Null for a cell that marks a missing value, and NaN for one that has digits but is no number. */
function numberOf(cell) {
  const text = tidy(cell);
  if (!/\d/.test(text) || NO_PULSE.test(text) || SPREADSHEET_ERROR.test(text)) return null;
  return Number(NUMBER.exec(text)?.[0].replace(',', '.'));
}

const fault = (cell, what) => ({ fault: `has “${cell.trim().slice(0, 40)}” for ${what}.` });

/** A frame as a track of one second, and whether it would be a valid sample if its signal were good. */
function stored(frame) {
  const [reading, track] = [toReading(frame), createTrack(1)];
  setSample(track, 0, reading);
  return { reading, track, flags: track.flags[0], isVital: isValidSample({ ...reading, signalOk: true }) };
}

const GAP = 0;
const GOOD_SIGNAL = stored({ signalOk: true }).flags;

function readValue({ key, label, confidence }, cell, gradeCell) {
  const [number, grade] = [numberOf(cell), tidy(gradeCell)];
  if (Number.isNaN(number)) return fault(cell, `${label}, which is not a number`);
  if (key === 'spo2' && number > 0 && number < 1) return fault(cell, `${label}, which is not a percentage`);
  if (!CONFIDENCES.includes(grade)) return fault(gradeCell, `the confidence of ${label}, which is not high or low`);

  const frame = { [key]: key === 'spo2' && number === 0 ? null : number, ...(grade && { [confidence.frame]: grade }) };
  const { reading, track, flags, isVital } = stored(frame);
  return { code: track[key][0], flags, isVital, isUngraded: confidence && !grade && reading[key] !== null };
}

function readSignal(cell) {
  const signalOk = TRUE.includes(tidy(cell));
  if (!signalOk && !FALSE.includes(tidy(cell))) return fault(cell, 'signal_ok, which is not true or false');
  return { code: signalOk, flags: stored({ signalOk }).flags, isVital: false };
}

/** A column has few different cells, so each is read only once. `gradePlace` is where its confidence is, if anywhere. */
function createColumnReader(place, gradePlace, read) {
  let [grade, known] = ['', new Map()];
  const byGrade = new Map([[grade, known]]);

  return (rows, codes, flags, isVital) => {
    for (let index = 0; index < rows.length; index++) {
      const row = rows[index];
      if (gradePlace !== undefined && row[gradePlace] !== grade) {
        grade = row[gradePlace];
        if (!byGrade.has(grade)) byGrade.set(grade, new Map());
        known = byGrade.get(grade);
      }
      let value = known.get(row[place]);
      if (value === undefined) {
        value = read(row[place] ?? '', grade ?? '');
        if (value.fault) return { row, fault: value.fault };
        if (known.size < MOST_REMEMBERED) known.set(row[place], value);
      }
      codes[index] = value.code;
      flags[index] |= value.flags;
      if (value.isVital) isVital[index] = true;
    }
    return null;
  };
}

/**
 * Gives a function that writes the values of `rows` into a table, column by column, which is much faster than row by row.
 * At a cell that it cannot read it gives `{ row, fault }`, with the end of a sentence that begins with that row.
 * `onUngraded` hears of each parameter that has a value without a confidence.
 */
export function createValueReader(places, onUngraded) {
  const readSignals = 'signalOk' in places && createColumnReader(places.signalOk, undefined, readSignal);
  const columns = PARAMETERS.filter(({ key }) => key in places).map((parameter) => ({
    key: parameter.key,
    read: createColumnReader(places[parameter.key], places[parameter.confidence?.frame], (cell, gradeCell) => {
      const value = readValue(parameter, cell, gradeCell);
      if (value.isUngraded) onUngraded(parameter.key);
      return value;
    }),
  }));

  return (rows, { track, signalOk, isValid }) => {
    const { flags } = track;
    if (!readSignals) {
      signalOk.fill(true);
      flags.fill(GOOD_SIGNAL);
    }
    let fault = readSignals && readSignals(rows, signalOk, flags, isValid);
    for (const { key, read } of columns) fault ||= read(rows, track[key], flags, isValid);

    for (let index = 0; index < rows.length; index++) {
      if (!signalOk[index]) isValid[index] = false;
      else if (!isValid[index]) flags[index] = GAP;
    }
    return fault;
  };
}

/** Room for the values of so many rows, and for their `clocks`. */
export const createTable = (length) => ({
  track: createTrack(length),
  signalOk: new Uint8Array(length),
  isValid: new Uint8Array(length),
  clocks: new Int32Array(length),
});
