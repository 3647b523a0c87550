import { PARAMETERS_WITH_CONFIDENCE, PARAMETERS, mapParameters } from '../parameters';
import { toReading } from '../samples/readings';
import { sampleAt, trackOf } from '../samples/track';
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
];
const FIELDS = [
  'second',
  ...PARAMETERS.map(({ key }) => key),
  ...PARAMETERS_WITH_CONFIDENCE.map(({ confidence }) => confidence.sample),
  'signalOk',
];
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

  function rows(session, track, from = 0, to = track.seconds) {
    const lead = leadOf(session.id, session.type);
    const startSecond = Math.floor(session.startedAt / 1000);
    const [lines, cells] = [[], []];
    let minute = null;
    for (let second = from; second < Math.min(to, track.seconds); second++) {
      const at = startSecond + second;
      if (minute === null || at % 60 === 0) minute = minuteOf(session, at * 1000);
      const sample = sampleAt(track, second);
      if (!sample) continue;
      for (let i = 0; i < FIELDS.length; i++) cells[i] = sample[FIELDS[i]];
      const ending = SECONDS[at % 60];
      const iso = minute.iso + ending;
      const figures = joinFigures(cells, options);
      lines.push(lead + iso + minute.zone + separator + figures + separator + minute.local + ending + separator + iso);
    }
    return [...lines, ''].join(LINE_END);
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
