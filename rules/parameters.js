export const MISSING = '--';

const PERCENT = { named: '%', perMinute: '%', spoken: 'percent' };
const wholeSteps = [{ below: Infinity, step: 1 }];

/**
 * The five parameters. Cards, thresholds, charts, CSV and SQL all read this table.
 * `decimals` is the precision that is kept; `confidence` names the frame and sample fields that hold its confidence;
 * `chartSpan` is the least height of a chart, so that ordinary variation does not fill it.
 */
export const PARAMETERS = [
  {
    key: 'spo2',
    label: 'SpO2',
    name: 'Blood oxygen',
    shortName: 'Blood oxygen',
    units: PERCENT,
    column: 'spo2_percent',
    range: [0, 100],
    defaults: [90, 100],
    decimals: 0,
    steps: wholeSteps,
    chartSpan: 8,
  },
  {
    key: 'pr',
    label: 'Pulse',
    name: 'Pulse',
    shortName: 'Beats a minute',
    units: { named: 'bpm', perMinute: '/min', spoken: 'beats a minute' },
    column: 'pr_per_min',
    range: [25, 240],
    defaults: [40, 120],
    decimals: 0,
    steps: wholeSteps,
    chartSpan: 20,
  },
  {
    key: 'pi',
    label: 'PI',
    name: 'Perfusion index',
    shortName: 'Perfusion',
    units: PERCENT,
    column: 'pi_percent',
    range: [0.02, 20],
    defaults: [0.3, 20],
    decimals: 2,
    steps: [{ below: 1, step: 0.01 }, { below: 10, step: 0.1 }, ...wholeSteps],
    chartSpan: 2,
  },
  {
    key: 'rrp',
    label: 'RRp',
    name: 'Respiration rate',
    shortName: 'Breathing',
    units: { named: 'br/min', perMinute: '/min', spoken: 'breaths a minute' },
    column: 'rrp_per_min',
    range: [4, 70],
    defaults: [8, 25],
    decimals: 0,
    steps: wholeSteps,
    chartSpan: 8,
    confidence: { frame: 'rrpConf', sample: 'rrpConfidence', whenAbsent: 'high' },
  },
  {
    key: 'pvi',
    label: 'PVI',
    name: 'Pleth variability index',
    shortName: 'Variability',
    units: PERCENT,
    column: 'pvi_percent',
    range: [0, 100],
    defaults: [0, 30],
    decimals: 0,
    steps: wholeSteps,
    chartSpan: 10,
    confidence: { frame: 'pviConf', sample: 'pviConfidence', whenAbsent: 'low' },
  },
];

export const PARAMETER = Object.fromEntries(PARAMETERS.map((parameter) => [parameter.key, parameter]));

/** RRp and PVI: they carry a confidence, and only some sensors report them. */
export const PARAMETERS_WITH_CONFIDENCE = PARAMETERS.filter((parameter) => parameter.confidence);

/** Those that go to the health store. PI and PVI have no type in either store. */
export const SYNCED_PARAMETERS = [PARAMETER.spo2, PARAMETER.pr, PARAMETER.rrp];

export const mapParameters = (valueOf) => Object.fromEntries(PARAMETERS.map((p) => [p.key, valueOf(p)]));

export const inRange = ({ range }, value) => typeof value === 'number' && value >= range[0] && value <= range[1];

export const roundTo = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** Shows every digit that is kept, so that a value never looks equal to a limit that it has passed. */
export function formatValue({ decimals }, value) {
  if (value == null) return MISSING;
  return decimals > 0 && Number.isInteger(value) ? value.toFixed(1) : String(value);
}

export const formatAverage = ({ decimals }, value) =>
  value == null ? MISSING : roundTo(value, decimals || 1).toFixed(decimals || 1);

export function withUnit(text, parameter, units) {
  const unit = parameter.units[units];
  return unit === '%' ? `${text}%` : `${text} ${unit}`;
}
