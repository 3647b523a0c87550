import { PARAMETERS_WITH_CONFIDENCE, mapParameters } from '../parameters';
import { median } from '../trends/statistics';

const LONGEST_CELL = 80;

export const quoted = (cell) => `“${cell.trim().slice(0, LONGEST_CELL)}”`;

/** A cell in lower case, with full-width and other odd forms of its characters made plain. */
export const tidy = (cell) => cell.trim().slice(0, LONGEST_CELL).normalize('NFKC').toLowerCase();

/** A column's name without spaces, punctuation or a unit in brackets. */
const plain = (name) => tidy(name).replace(/[([](?!utc[)\]])[^()[\]]*[)\]]|[^\p{L}\d]/gu, '');

const MAKERS_NAMES = {
  spo2: ['SpO2', 'Oxygen Level', 'O2 Saturation', 'Oxygen Saturation', 'Уровень кислорода'],
  pr: ['PR', 'Pulse', 'Pulse Rate', 'Beats / min', 'Heart Rate', 'HR', 'Частота пульса'],
  pi: ['PI', 'Perfusion Index'],
  rrp: ['RRp', 'Breaths / min'],
  pvi: ['PVI', 'Pleth Variability'],
};
const withUnits = (name) => ['', 'percent', 'pct', 'bpm', 'per min'].map((unit) => name + unit);

/** Each column that is read, and the names that files give it. Of two names in one header, the earlier here wins. */
const COLUMNS = Object.entries({
  time: ['Time', 'Date Time', 'Время'],
  date: ['Date'],
  timestamp: ['Timestamp'],
  utc: ['Timestamp UTC', 'Time UTC', 'Date Time UTC', 'UTC Time'],
  session: ['Session', 'session_id'],
  elapsed: ['elapsed_s'],
  kind: ['session_kind', 'session_type'],
  signalOk: ['signal_ok'],
  ...mapParameters(({ key }) => MAKERS_NAMES[key].flatMap(withUnits)),
  ...Object.fromEntries(
    PARAMETERS_WITH_CONFIDENCE.map(({ key, confidence }) => [confidence.frame, [`${key}_confidence`]]),
  ),
}).map(([column, names]) => [column, names.map(plain)]);

export const THIS_APP = 'this app’s CSV';
const VIHEALTH = 'ViHealth';

/** Where a file came from: the first of these whose names it has. */
const SOURCES = [
  [THIS_APP, ['spo2_percent', 'pr_per_min']],
  ['Masimo’s app', ['O2 Saturation', 'Beats / min']],
  ['O2 Insight', ['SpO2 Reminder']],
  [VIHEALTH, ['Oxygen Level']],
  ['Contec’s app', ['Date', 'SpO2', 'Pulse']],
  ['EMAY’s app', ['Date', 'SpO2', 'PR']],
];

const NEEDED = {
  'the time': ['time', 'timestamp', 'date'],
  SpO2: ['spo2'],
  'the pulse': ['pr'],
};

// ViHealth translates its header, so there the columns are known by their places, and by what the rows hold.
const VIHEALTH_PLACES = { time: 0, spo2: 1, pr: 2 };
const VIHEALTH_TIME = /^\s*\d\d?:\d\d:\d\d.*\d{4}/;
const WHOLE_OR_MISSING = /^\s*\d+([.,]0+)?\s*$|^\D*$/;
const NO_SPO2 = 255;

/** At least four names, none out of its place, over rows with its kind of time and then what can only be SpO2. */
function hasViHealthShape(names, places, rowsBelow) {
  const isInPlace = Object.entries(places).every(([column, place]) => VIHEALTH_PLACES[column] === place);
  if (!isInPlace || names.length < 4 || names.some((name) => /^\d|^$/.test(name.trim()))) return false;
  const timed = rowsBelow().filter(([time]) => VIHEALTH_TIME.test(time));
  const areWhole = timed.every((row) => row.slice(1, 4).every((cell) => WHOLE_OR_MISSING.test(cell)));
  const spo2 = timed.map((row) => Number(row[1])).filter((value) => value > 0 && value !== NO_SPO2);
  return timed.length > 0 && areWhole && Math.max(...spo2) <= 100 && (spo2.length === 0 || median(spo2) >= 80);
}

/**
 * Reads a row as a header, into a *layout*. `places` has each column's index. It is a header of readings only if nothing
 * is `lacking`. `doubled` is a name that two columns share.
 */
export function layoutOf(cells, rowsBelow = () => []) {
  const named = cells.slice(0, cells.findLastIndex((cell) => cell.trim() !== '') + 1);
  const names = named.map(plain);
  const places = {};
  let doubled = null;
  for (const [column, known] of COLUMNS) {
    const name = known.find((one) => names.includes(one));
    if (name) places[column] = names.indexOf(name);
    if (names.lastIndexOf(name) > places[column]) doubled = quoted(named[places[column]]);
  }
  const isUtc = 'utc' in places;
  if (isUtc) Object.assign(places, { time: places.utc, timestamp: places.utc });

  const isViHealth = hasViHealthShape(named, places, rowsBelow);
  if (isViHealth) Object.assign(places, VIHEALTH_PLACES);
  const [source] = SOURCES.find(([, marks]) => marks.every((mark) => names.includes(plain(mark)))) ?? [];
  const lacking = Object.keys(NEEDED).filter((what) => !NEEDED[what].some((column) => column in places));
  const fallback = isViHealth ? VIHEALTH : 'a CSV file';
  return { places, width: cells.length, source: source ?? fallback, names, isUtc, lacking, doubled };
}

/** The app's other CSV, which has figures and no samples. */
export const isListOfSessions = ({ names }) => names.includes(plain('spo2_avg'));
