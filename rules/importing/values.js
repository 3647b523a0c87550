import { refuseIf } from '../errors';
import { PARAMETERS } from '../parameters';
import { toReading } from '../samples/readings';
import { createTrack, setSample } from '../samples/track';
import { quoted, tidy } from './columns';

const MOST_REMEMBERED = 5000;
const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?(?=\s*(%|bpm|[a-z ]*\/? ?min)?$)/;
// O2 Insight's mark for no pulse, once a spreadsheet has grouped its digits. It would pass for a pulse of 65.5.
const NO_PULSE = /^65\D535$/;
const SPREADSHEET_ERROR = /^#/;

// A spreadsheet writes true and false in its own language.
const TRUE = ['true', '1', 'wahr', 'vrai', 'verdadero', 'vero', 'verdadeiro', 'waar', 'sant', 'prawda', 'истина'];
const FALSE = ['false', '0', 'falsch', 'faux', 'falso', 'onwaar', 'falskt', 'fałsz', 'ложь'];
const CONFIDENCES = ['high', 'low', ''];

/** Null for a cell that marks a missing value, and NaN for one that has digits but is no number. */
function numberOf(cell) {
  const text = tidy(cell);
  if (!/\d/.test(text) || NO_PULSE.test(text) || SPREADSHEET_ERROR.test(text)) return null;
  return Number(NUMBER.exec(text)?.[0].replace(',', '.'));
}

const fault = (cell, what) => ({ fault: `has ${quoted(cell)} for ${what}.` });

/** What a track holds for a frame: the `code` in one of its arrays, and its `flags`. */
function encoded(frame, name) {
  const track = createTrack(1);
  setSample(track, 0, toReading(frame));
  return { code: track[name][0], flags: track.flags[0] };
}

function readValue(cell = '', gradeCell = '', parameter, ungraded) {
  const { key, label, confidence } = parameter;
  const [number, grade] = [numberOf(cell), tidy(gradeCell)];
  if (Number.isNaN(number)) return fault(cell, `${label}, which is not a number`);
  if (key === 'spo2' && number > 0 && number < 1) return fault(cell, `${label}, which is not a percentage`);
  if (!CONFIDENCES.includes(grade)) return fault(gradeCell, `the confidence of ${label}, which is not high or low`);

  const frame = { [key]: key === 'spo2' && number === 0 ? null : number, ...(grade && { [confidence.frame]: grade }) };
  if (confidence && !grade && toReading(frame)[key] !== null) ungraded.add(parameter);
  return encoded(frame, key);
}

/** A file without the column has a good signal. */
function readSignal(cell = 'true') {
  const signalOk = TRUE.includes(tidy(cell));
  if (!signalOk && !FALSE.includes(tidy(cell))) return fault(cell, 'signal_ok, which is not true or false');
  return encoded({ signalOk }, 'flags');
}

/**
 * Gives a function from rows to a track that has a sample for each. Each parameter that has a value without a confidence
 * is added to the set `ungraded`. A column has few different cells, so each is read only once.
 */
export function createValueReader(places, ungraded) {
  const columns = [{ name: 'flags', place: places.signalOk, read: readSignal, known: new Map() }];
  for (const parameter of PARAMETERS.filter(({ key }) => key in places)) {
    const [name, gradePlace] = [parameter.key, places[parameter.confidence?.frame]];
    columns.push({ name, place: places[name], gradePlace, parameter, read: readValue, known: new Map() });
  }

  return (rows, numberOfRow) => {
    const track = createTrack(rows.length);
    for (const { name, place, gradePlace, parameter, read, known } of columns) {
      const { flags, [name]: codes } = track;
      rows.forEach((row, index) => {
        const text = gradePlace === undefined ? row[place] : `${row[place]}\n${row[gradePlace]}`;
        let value = known.get(text);
        if (value === undefined) {
          value = read(row[place], row[gradePlace], parameter, ungraded);
          refuseIf(value.fault && `Row ${numberOfRow(row)} ${value.fault}`);
          if (known.size < MOST_REMEMBERED) known.set(text, value);
        }
        codes[index] = value.code;
        flags[index] |= value.flags;
      });
    }
    return track;
  };
}
