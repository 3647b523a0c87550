import { GRADED_PARAMETERS, PARAMETERS } from './parameters';
import { formatOffset, localTimestamp, twoDigits } from './time';

// Every cell is a number, a time, a uuid or a fixed word. Nothing that a user typed goes in, so nothing needs quoting.

const COLUMNS = [
  'time',
  'elapsed_s',
  ...PARAMETERS.map(({ column }) => column),
  ...GRADED_PARAMETERS.map(({ key }) => `${key}_confidence`),
  'signal_ok',
];
const FIELDS = [...PARAMETERS.map(({ key }) => key), ...GRADED_PARAMETERS.map(({ confidence }) => confidence.sample)];

export const csvHeader = ({ withSession }) =>
  `${withSession ? 'session_id,session_type,' : ''}${COLUMNS.join(',')}\r\n`;

export function csvRows(session, samples, { withSession }) {
  const lead = withSession ? `${session.id},${session.type},` : '';
  const zone = formatOffset(session.utcOffset);
  const startSecond = Math.floor(session.startedAt / 1000);
  let minute = null;
  let upToMinute = '';

  const rows = samples.map((sample) => {
    const at = startSecond + sample.second;
    if (Math.floor(at / 60) !== minute) {
      minute = Math.floor(at / 60);
      upToMinute = localTimestamp(at * 1000, session.utcOffset).slice(0, -2);
    }
    let row = `${lead}${upToMinute}${twoDigits(at - minute * 60)}${zone},${sample.second}`;
    for (const field of FIELDS) row += `,${sample[field] ?? ''}`;
    return `${row},${sample.signalOk}\r\n`;
  });
  return rows.join('');
}
