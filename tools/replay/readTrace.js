import { PARAMETER } from '../../rules/parameters';
import { offsetIn } from '../../tests/fakes/virtualTime';

export const traceError = (line, cause) => Object.assign(new Error(`Line ${line}: ${cause}`), { forUser: true });

const oneOf = (...words) => ({
  test: (value) => words.includes(value),
  wanted: words.map((word) => `"${word}"`).join(' or '),
});

const PATH = { test: (file) => typeof file === 'string' && file !== '', wanted: 'the path of a file' };

const KINDS = {
  sensor: { test: (name) => typeof name === 'string', wanted: 'the name that the sensor advertises' },
  hex: {
    test: (hex) => typeof hex === 'string' && /^([0-9a-f]{2})+$/i.test(hex),
    wanted: 'pairs of hexadecimal digits',
  },
  threshold: {
    test: (threshold) => Object.hasOwn(PARAMETER, threshold?.parameter) && typeof threshold.enabled === 'boolean',
    wanted: `{ parameter, low, high, enabled } for one of ${Object.keys(PARAMETER).join(', ')}`,
  },
  press: oneOf('record', 'minute', 'recovery', 'stop'),
  link: oneOf('lost', 'back'),
  backup: PATH,
  restore: PATH,
  import: {
    test: (files) => Array.isArray(files) && files.length > 0 && files.every(PATH.test),
    wanted: 'a list of the paths of files',
  },
  app: oneOf('killed'),
};

function isZone(zone) {
  try {
    return typeof zone === 'string' && Number.isFinite(offsetIn(zone, 0));
  } catch {
    return false;
  }
}

function problemOf(event, kinds, previous) {
  const [kind] = kinds;
  if (!Number.isFinite(event?.at)) return '"at" must be a number of milliseconds.';
  if (event.at < (previous?.at ?? 0)) return `"at" goes back in time, to ${event.at}.`;
  if (kinds.length !== 1) return `a line needs exactly one of ${Object.keys(KINDS).join(', ')}.`;
  if ((kind === 'sensor') !== !previous) return 'the first line, and no other, names the "sensor".';
  if (previous?.app) return 'nothing can follow "killed".';
  const notAFlag = ['regionFlag', 'join'].find((name) => ![undefined, true, false].includes(event[name]));
  if (notAFlag) return `"${notAFlag}" must be true or false.`;
  if (event.zone !== undefined && !isZone(event.zone)) return '"zone" must be a time zone, such as "Europe/Berlin".';
  if (![undefined, 'dmy', 'mdy'].includes(event.dateOrder)) return '"dateOrder" must be "dmy" or "mdy".';
  return KINDS[kind].test(event[kind]) ? null : `"${kind}" must be ${KINDS[kind].wanted}.`;
}

/** A trace's events, each with its `kind` and `line`. Throws at the first line that cannot be read. */
export function readTrace(text) {
  const events = [];
  text.split(/\r\n?|\n/).forEach((source, index) => {
    if (source.trim() === '') return;
    let event;
    try {
      event = JSON.parse(source.trim());
    } catch (error) {
      throw traceError(index + 1, `not JSON. ${error.message}`);
    }
    // A sensor report's own lines are for people.
    if (event?.report !== undefined) return;
    const kinds = Object.keys(KINDS).filter((kind) => event?.[kind] !== undefined);
    const problem = problemOf(event, kinds, events.at(-1));
    if (problem) throw traceError(index + 1, problem);
    events.push({ ...event, kind: kinds[0], line: index + 1 });
  });
  if (events.length === 0) throw traceError(1, 'the trace is empty.');
  return events;
}
