import { PARAMETER, PARAMETERS, formatAverage, formatValue, withUnit } from './parameters';
import { kindLabel } from './sessionKinds';
import { formatDate, formatDateAndTime, formatDuration } from './time';
import { plural } from './wording';

const rate = (value, units) => withUnit(String(value), PARAMETER.pr, units);

function figureLines(summary, units) {
  return PARAMETERS.filter(({ key }) => summary[key]).map((parameter) => {
    const { min, avg, max } = summary[parameter.key];
    const average = withUnit(formatAverage(parameter, avg), parameter, units);
    return `${parameter.label}: average ${average}, min ${formatValue(parameter, min)}, max ${formatValue(parameter, max)}`;
  });
}

function compose(title, lines, { name, demo }) {
  const footer = demo ? 'Demo data, not from a real sensor.' : 'For wellness use, not for diagnosis.';
  return { subject: title, message: [title, name && `Name: ${name}`, ...lines, footer].filter(Boolean).join('\n') };
}

/** `options` has `units` and `demo`, and a `name` and a `note` only if the user chose to send them. */
export function sessionText(session, options) {
  const { recovery } = session;
  const { units, note } = options;
  const lines = [
    `Duration: ${formatDuration(session.seconds)}`,
    recovery &&
      `Peak ${rate(recovery.peakPr, units)}, at 60 s ${rate(recovery.pr60, units)}, drop ${rate(recovery.drop, units)}`,
    ...figureLines(session.summary, units),
    note && `Note: ${note}`,
  ];
  const when = formatDateAndTime(session.startedAt, session.utcOffset);
  return compose(`${kindLabel(session)}, ${when}`, lines, options);
}

export function rangeText(totals, options) {
  const [from, to] = [totals.firstDate, totals.lastDate].map((date) => formatDate(Date.parse(date)));
  const lines = [
    totals.spotCount > 0 && `${plural(totals.spotCount, 'spot reading')}, ${formatDuration(totals.spotSeconds)} in all`,
    ...figureLines(totals.summary, options.units),
    totals.recoveryCount > 0 &&
      `${plural(totals.recoveryCount, 'recovery test')}, average drop ${rate(Math.round(totals.averageDrop), options.units)}`,
  ];
  return compose(`Oximeter readings, ${from === to ? from : `${from} to ${to}`}`, lines, options);
}
