import { PARAMETERS_WITH_CONFIDENCE, PARAMETERS, mapParameters } from '../parameters';
import { toReading } from '../samples/readings';
import { FIELDS, hasSampleAt, sampleAt, trackOf } from '../samples/track';
import { formatOffset, offsetAt, twoDigits } from '../text/time';
import { LINE_END, joinFigures, separatorOf, timeCells } from './csvStyle';

// Every cell is a number, a time, a uuid or a fixed word. Nothing that a user typed goes in, so nothing needs quoting.

/** With its header. */
export const MOST_SHEET_ROWS = 1_048_576;

const COLUMNS = [
  'time',
  'elapsed_s',
  ...PARAMETERS.map(({ column }) => column),
  ...PARAMETERS_WITH_CONFIDENCE.map(({ key }) => `${key}_confidence`),
  'signal_ok',
  'local_time',
  'local_time_iso',
  'session_kind',
];
const GRADES = [...PARAMETERS_WITH_CONFIDENCE.map(({ confidence }) => confidence.sample), 'signalOk'];
const SECONDS = Array.from({ length: 60 }, (_, second) => twoDigits(second));

/** What the times of one minute have in common. Wording a time is slow, and a clock changes on a whole minute. */
function minuteOf(session, at) {
  const offset = offsetAt(session, at);
  const { local, localIso } = timeCells(at, offset);
  return { local: local.slice(0, -2), iso: localIso.slice(0, -2), zone: formatOffset(offset) };
}

/**
 * The `header` of a CSV with one row for each sample, and a function that gives the `rows` of a session's track, or of
 * a part of it. `options` has `withSession`, for a file of several, and `decimalComma`.
 */
export function samplesCsv(options) {
  const separator = separatorOf(options);
  const leadOf = (id, type) => (options.withSession ? id + separator + type + separator : '');

  // A night has few different cells, so each is worded once: a value by what the track holds for it, and the grades by
  // the sample's flags and which of its values are missing.
  const [valueCells, gradeCells] = [FIELDS.map(() => []), []];
  const cellsOf = (values) => separator + joinFigures(values, options);
  const gradesOf = (sample) => GRADES.map((name) => sample[name]);

  function figuresAt(track, second) {
    let cells = '';
    let state = track.flags[second];
    for (let i = 0; i < FIELDS.length; i++) {
      const { key, missing } = FIELDS[i];
      const stored = track[key][second];
      cells += stored === missing ? separator : (valueCells[i][stored] ??= cellsOf([sampleAt(track, second)[key]]));
      state = state * 2 + (stored === missing ? 1 : 0);
    }
    return cells + (gradeCells[state] ??= cellsOf(gradesOf(sampleAt(track, second))) + separator);
  }

  function rows(session, track, from = 0, to = track.seconds) {
    const [lead, tail] = [leadOf(session.id, session.type), separator + session.kind + LINE_END];
    const startSecond = Math.floor(session.startedAt / 1000);
    const lines = [];
    let minute = null;
    for (let second = from; second < to && second < track.seconds; second++) {
      const at = startSecond + second;
      if (minute === null || at % 60 === 0) minute = minuteOf(session, at * 1000);
      if (!hasSampleAt(track, second)) continue;
      const ending = SECONDS[at % 60];
      const iso = minute.iso + ending;
      const figures = separator + second + figuresAt(track, second);
      lines.push(lead + iso + minute.zone + figures + minute.local + ending + separator + iso + tail);
    }
    return lines.join('');
  }

  return { header: leadOf('session_id', 'session_type') + COLUMNS.join(separator) + LINE_END, rows };
}

export const sampleCountOf = (sessions) => sessions.reduce((total, { sampleCount }) => total + sampleCount, 0);

/** About how large the file will be, if each row were like the longest session's averages. */
export function samplesCsvBytes(sessions, options) {
  const { header, rows } = samplesCsv(options);
  const longest = sessions.reduce((most, one) => (one.sampleCount > most.sampleCount ? one : most));
  const averages = mapParameters(({ key }) => longest.summary[key]?.avg);
  const second = Math.floor(longest.seconds / 2);
  const track = trackOf([{ ...toReading({ ...averages, pviConf: 'high', signalOk: true }), second }]);
  return header.length + sampleCountOf(sessions) * rows(longest, track, second).length;
}
