import { PARAMETERS } from '../parameters';
import { isValidSample, toReading } from '../readings';
import { createTrack, setSample } from '../samples/track';

const MOST_REMEMBERED = 5000;
const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?(?=\s*(%|bpm|br\/min|\/min)?$)/;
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
  return { signalOk, flags: stored({ signalOk }).flags };
}

function remember(known, text, meaning) {
  if (known.size < MOST_REMEMBERED) known.set(text, meaning);
  return meaning;
}

/**
 * Gives a function that writes a row's values at an index of `{ track, isValid }`, or leaves a gap there. If it cannot, it
 * gives the end of a sentence that begins with the row. A column has few different cells, and each is read only once.
 * `onUngraded` hears of each parameter that has a value without a confidence.
 */
export function createValueReader(places, onUngraded) {
  const columns = PARAMETERS.filter(({ key }) => key in places).map((parameter) => ({
    parameter,
    place: places[parameter.key],
    gradePlace: places[parameter.confidence?.frame] ?? null,
    known: new Map(),
  }));
  const signals = new Map();

  return (row, { track, isValid }, index) => {
    const word = places.signalOk === undefined ? 'true' : (row[places.signalOk] ?? '');
    const signal = signals.get(word) ?? remember(signals, word, readSignal(word));
    if (signal.fault) return signal.fault;
    let { flags } = signal;
    let isVital = false;

    for (let i = 0; i < columns.length; i++) {
      const { parameter, place, gradePlace, known } = columns[i];
      const cell = row[place] ?? '';
      const grade = gradePlace === null ? '' : (row[gradePlace] ?? '');
      const text = grade === '' ? cell : `${cell}\n${grade}`;
      let value = known.get(text);
      if (value === undefined) {
        value = remember(known, text, readValue(parameter, cell, grade));
        if (value.isUngraded) onUngraded(parameter.key);
      }
      if (value.fault) return value.fault;
      track[parameter.key][index] = value.code;
      flags |= value.flags;
      isVital ||= value.isVital;
    }
    track.flags[index] = isVital || !signal.signalOk ? flags : 0;
    isValid[index] = isVital && signal.signalOk;
    return null;
  };
}
