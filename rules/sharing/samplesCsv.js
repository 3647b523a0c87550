import { PARAMETERS_WITH_CONFIDENCE, PARAMETERS } from '../parameters';
import { toReading } from '../readings';
import { formatOffset, localTimestamp, twoDigits } from '../time';

// Every cell is a number, a time, a uuid or a fixed word. Nothing that a user typed goes in, so nothing needs quoting.

const UUID_LENGTH = 36;
const COLUMNS = [
  'time',
  'elapsed_s',
  ...PARAMETERS.map(({ column }) => column),
  ...PARAMETERS_WITH_CONFIDENCE.map(({ key }) => `${key}_confidence`),
  'signal_ok',
];
const FIELDS = [
  'second',
  ...PARAMETERS.map(({ key }) => key),
  ...PARAMETERS_WITH_CONFIDENCE.map(({ confidence }) => confidence.sample),
  'signalOk',
];

export const csvHeader = ({ withSession }) =>
  `${withSession ? 'session_id,session_type,' : ''}${COLUMNS.join(',')}\r\n`;

export function csvRows(session, samples, { withSession }) {
  const lead = withSession ? `${session.id},${session.type},` : '';
  const zone = formatOffset(session.utcOffset);
  const startSecond = Math.floor(session.startedAt / 1000);
  const endings = Array.from({ length: 60 }, (_, second) => twoDigits(second) + zone);
  const cells = [];
  let minute = null;
  let upToMinute = '';

  const rows = samples.map((sample) => {
    const at = startSecond + sample.second;
    if (Math.floor(at / 60) !== minute) {
      minute = Math.floor(at / 60);
      upToMinute = localTimestamp(at * 1000, session.utcOffset).slice(0, -2);
    }
    cells[0] = lead + upToMinute + endings[at - minute * 60];
    for (let i = 0; i < FIELDS.length; i++) cells[i + 1] = sample[FIELDS[i]];
    // A null joins as an empty cell.
    return cells.join();
  });
  return [...rows, ''].join('\r\n');
}

/** About how large the file will be: `rows` rows like one at `usualSecond` that holds the averages of `summary`. */
export function samplesCsvBytes({ rows, usualSecond, summary }, options) {
  const averages = Object.fromEntries(PARAMETERS.map(({ key }) => [key, summary[key]?.avg]));
  const sample = { ...toReading({ ...averages, pviConf: 'high', signalOk: true }), second: Math.round(usualSecond) };
  const session = { id: '-'.repeat(UUID_LENGTH), type: 'spot', startedAt: 0, utcOffset: 0 };
  return csvHeader(options).length + rows * csvRows(session, [sample], options).length;
}
