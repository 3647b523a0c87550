import { nightMeasures } from '../limits/timeBelow';
import { PARAMETER, PARAMETERS, formatAverage, roundTo, withUnit } from '../parameters';
import { formatDuration } from '../text/time';

// A measure is one figure of a session that can be followed over time. Beside what a parameter has for its chart:
//   noun      its name in a sentence
//   valueIn   a session's value by today's limits, or null
//   ofDay     how a day's sessions become one value: 'avg', 'min' or 'sum'. A parameter's is weighted by samples
//   minSpread the least spread that a comparison assumes, so that a tiny difference in very steady values is no finding
//   comesWith the parameter whose samples it is worked out from, if it is not an average
//   format    a value as text, without its unit

const average = (key, noun, minSpread) => ({
  ...PARAMETER[key],
  noun,
  minSpread,
  valueIn: ({ summary }) => summary[key]?.avg ?? null,
  ofDay: 'avg',
  format: (value) => formatAverage(PARAMETER[key], value),
});

const toTenths = (value) => String(roundTo(value, 1));

const ofNight = (key, label, rest) => ({
  key,
  label,
  name: label,
  decimals: 0,
  comesWith: 'spo2',
  valueIn: (session, limits) => nightMeasures(session, limits)[key],
  format: toTenths,
  ...rest,
});

const BELOW = { units: { named: '', perMinute: '', spoken: '' }, range: [0, Infinity], chartSpan: 5, ofDay: 'sum' };

const MEASURES = [
  average('spo2', 'SpO2', 0.2),
  average('pr', 'pulse', 1),
  average('pi', 'PI', 0.1),
  average('rrp', 'RRp', 0.3),
  average('pvi', 'PVI', 0.5),
  ofNight('lowest', 'Lowest SpO2', {
    noun: 'the lowest SpO2',
    units: PARAMETER.spo2.units,
    range: PARAMETER.spo2.range,
    chartSpan: PARAMETER.spo2.chartSpan,
    ofDay: 'min',
    minSpread: 0.5,
  }),
  ofNight('timeBelow', 'Time below', {
    ...BELOW,
    noun: 'the time below',
    minSpread: 10,
    format: (seconds) => formatDuration(Math.round(seconds)),
    axis: { unit: 'min', name: 'minutes', per: 60 },
  }),
  ofNight('timesBelow', 'Times below', { ...BELOW, noun: 'the number of times below', minSpread: 0.5 }),
  {
    key: 'drop',
    label: 'Recovery drop',
    name: 'Recovery drop',
    noun: 'the recovery drop',
    units: PARAMETER.pr.units,
    range: [-Infinity, Infinity],
    decimals: 0,
    chartSpan: 10,
    minSpread: 1,
    valueIn: ({ recovery }) => recovery?.drop ?? null,
    ofDay: 'avg',
    // After "Recovery drop", a bare "rose 3" would say that the drop had grown.
    format: (value) => (roundTo(value, 1) < 0 ? `pulse rose ${-roundTo(value, 1)}` : toTenths(value)),
  },
].map((measure) => ({ ...measure, axisUnit: (units) => measure.axis?.unit ?? measure.units[units] }));

export const MEASURE = Object.fromEntries(MEASURES.map((measure) => [measure.key, measure]));

const AVERAGES = PARAMETERS.map(({ key }) => MEASURE[key]);
const BY_LIMIT = [MEASURE.timeBelow, MEASURE.timesBelow];

/** Wherever nights are summed up, the lowest value and the time below come with the average. */
export const NIGHT_SUMMARY = [MEASURE.spo2, MEASURE.lowest, MEASURE.timeBelow];

/** `limits` are those in force. */
export function measuresOf(kind, limits) {
  if (kind === 'recovery') return [MEASURE.drop];
  if (kind !== 'night') return AVERAGES;
  const [spo2, ...others] = AVERAGES;
  return [spo2, MEASURE.lowest, ...(limits.spo2 ? BY_LIMIT : []), ...others];
}

const withLimit = (words, measure, limits) => (BY_LIMIT.includes(measure) ? `${words} ${limits.spo2.low}%` : words);

/** As "Pulse" or "Time below 90%". */
export const nameOf = (measure, limits) => withLimit(measure.label, measure, limits);

/** For a reader who may not know the short name: "Blood oxygen (SpO2)". */
export const fullNameOf = (measure, limits) =>
  measure.name === measure.label ? nameOf(measure, limits) : `${measure.name} (${measure.label})`;

export const nounOf = (measure, limits) => withLimit(measure.noun, measure, limits);

/** The limit that belongs on a measure's chart, if any. */
export const limitOf = (measure, limits) => limits[measure === MEASURE.lowest ? 'spo2' : measure.key];

/** With its unit. `units` is the user's choice, or 'spoken'. */
export const formatMeasure = (measure, value, units) => withUnit(measure.format(value), measure, units).trim();
