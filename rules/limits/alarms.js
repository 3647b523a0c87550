import { PARAMETERS, formatAverage, formatValue, mapParameters, withUnit } from '../parameters';
import { counts } from '../samples/readings';
import { listed } from '../text/wording';
import { SIDE_WORD, sidePassed } from './thresholds';

/** `limits` maps a parameter's key to its threshold, and holds only those that apply. */
export function alarmsFor(reading, limits) {
  const alarms = [];
  for (const parameter of PARAMETERS) {
    const { key } = parameter;
    const side = limits[key] && counts(reading, parameter) && sidePassed(limits[key], reading[key]);
    if (side) alarms.push({ parameter, value: reading[key], side, limit: limits[key][side] });
  }
  return alarms;
}

const MARKS = { low: '▼ Low', high: '▲ High' };

/** By parameter, the mark of each average that is outside a limit. One that is shown as equal to it is inside. */
export const marksOf = (summary, limits) =>
  mapParameters((parameter) => {
    const [figures, limit] = [summary[parameter.key], limits[parameter.key]];
    return figures && limit && MARKS[sidePassed(limit, Number(formatAverage(parameter, figures.avg)))];
  });

/** As "SpO2 85%, below your limit of 90". */
export function describeAlarm({ parameter, value, side, limit }, units) {
  const measured = withUnit(formatValue(parameter, value), parameter, units);
  return `${parameter.label} ${measured}, ${SIDE_WORD[side]} your limit of ${formatValue(parameter, limit)}`;
}

/** All alarms in one sentence. */
export function summariseAlarms(alarms, units) {
  if (alarms.length === 1) return describeAlarm(alarms[0], units);
  const labels = alarms.map(({ parameter }) => parameter.label);
  return `${listed(labels)} are outside your limits`;
}
