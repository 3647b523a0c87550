import { PARAMETERS, formatValue, withUnit } from '../parameters';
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
