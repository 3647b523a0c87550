import { PARAMETERS, PARAMETERS_WITH_CONFIDENCE } from '../parameters';
import { isValidSample, toReading } from '../readings';

const MOST_REMEMBERED = 20_000;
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
  const number = Number(cell);
  if (number > 0 && cell.length < 6) return number;
  const text = tidy(cell);
  if (!/\d/.test(text) || NO_PULSE.test(text) || SPREADSHEET_ERROR.test(text)) return null;
  return Number(NUMBER.exec(text)?.[0].replace(',', '.'));
}

const fault = (cell, what) => ({ fault: `has “${cell.trim().slice(0, 40)}” for ${what}.` });

function readValues(row, places) {
  const cellOf = (column) => row[places[column]] ?? '';
  const frame = { signalOk: true };
  for (const { key, label } of PARAMETERS) {
    frame[key] = key in places ? numberOf(cellOf(key)) : null;
    if (Number.isNaN(frame[key])) return fault(cellOf(key), `${label}, which is not a number`);
  }
  if (frame.spo2 > 0 && frame.spo2 < 1) return fault(cellOf('spo2'), 'SpO2, which is not a percentage');
  if (frame.spo2 === 0) frame.spo2 = null;

  for (const { key, label, confidence } of PARAMETERS_WITH_CONFIDENCE) {
    if (frame[key] === null || !(confidence.frame in places)) continue;
    const grade = tidy(cellOf(confidence.frame));
    if (!CONFIDENCES.includes(grade)) return fault(grade, `the confidence of ${label}, which is not high or low`);
    frame[confidence.frame] = grade || undefined;
  }
  if ('signalOk' in places && cellOf('signalOk') !== 'true') {
    const word = tidy(cellOf('signalOk'));
    frame.signalOk = TRUE.includes(word);
    if (!frame.signalOk && !FALSE.includes(word)) return fault(word, 'signal_ok, which is not true or false');
  }

  const reading = toReading(frame);
  reading.isValid = isValidSample(reading);
  return reading.isValid || !reading.signalOk ? reading : null;
}

/**
 * Gives a function from a row to its reading, with `isValid`; to null for a gap; or to `{ fault }`, the end of a
 * sentence that begins with the row. Rows repeat their values, so those that are alike share one reading.
 */
export function createValueReader(places) {
  const confidences = PARAMETERS_WITH_CONFIDENCE.map(({ confidence }) => confidence.frame);
  const used = [...PARAMETERS.map(({ key }) => key), ...confidences, 'signalOk']
    .filter((column) => column in places)
    .map((column) => places[column]);
  const known = new Map();

  return (row) => {
    let cells = '';
    for (let i = 0; i < used.length; i++) cells += `${row[used[i]]}\n`;
    let reading = known.get(cells);
    if (reading === undefined) {
      if (known.size === MOST_REMEMBERED) known.clear();
      reading = readValues(row, places);
      known.set(cells, reading);
    }
    return reading;
  };
}
