import { toByteArray } from 'base64-js';
import { sensorOfModel } from './catalogue';

export const RAW_MS = 2 * 60_000;

// A replay is streaming by then.
const RECORD_AT = 5000;
// How long a replay takes to reconnect: at the first try, and after its longest wait between tries.
const QUICK_LINK_MS = 1500;
const SLOW_LINK_MS = 5000;

const toHex = (base64) => Array.from(toByteArray(base64), (byte) => byte.toString(16).padStart(2, '0')).join('');

const stamp = (at) => new Date(at).toISOString();

function describeEvent({ at, what, code, times, lastAt }) {
  const repeats = times > 1 ? ` (${times} times, until ${stamp(lastAt)})` : '';
  return `${stamp(at)} ${what}${code && `: ${code}`}${repeats}`;
}

/** Each of `notifications` is `{ at, value, link }`, where `link` differs from one connection to the next. */
function traceOf({ name, model }, notifications) {
  // The part of the name that says which model it is, without the serial number.
  const [sensor] = name.match(sensorOfModel(model).advertisedName);
  const lines = [
    { at: 0, sensor },
    { at: RECORD_AT, press: 'record' },
  ];
  let at = RECORD_AT;
  let previous = notifications[0];
  for (const notification of notifications) {
    let gap = Math.round(notification.at) - Math.round(previous.at);
    if (notification.link !== previous.link) {
      gap = Math.max(gap, QUICK_LINK_MS);
      lines.push({ at, link: 'lost' }, { at: at + Math.max(0, gap - SLOW_LINK_MS), link: 'back' });
    }
    at += gap;
    lines.push({ at, hex: toHex(notification.value) });
    previous = notification;
  }
  return [...lines, { at: at + 1000, press: 'stop' }];
}

/** JSON Lines. Those with `report` are for people, and `npm run replay` plays the rest. `raw` may be left out. */
export function sensorReportText({ versions, events, raw }) {
  const notes = [
    ...Object.entries(versions).map(([part, version]) => `${part}: ${version ?? 'unknown'}`),
    ...events.map(describeEvent),
  ];
  const lines = [...notes.map((report) => ({ report })), ...(raw ? traceOf(raw.sensor, raw.notifications) : [])];
  return lines.map((line) => `${JSON.stringify(line)}\n`).join('');
}
