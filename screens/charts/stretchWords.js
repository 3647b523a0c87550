import { formatMoment } from '../../rules/charts/ticks';
import { formatValue, withUnit } from '../../rules/parameters';
import { formatDuration } from '../../rules/time';

const HOW_FAR = { low: 'down to', high: 'up to' };

/** When, how long and how far. */
export const describeStretch = (session, parameter, { side, from, to, seconds, extreme }, units) => ({
  when: `${formatMoment(session, from)} – ${formatMoment(session, to)}`,
  what: `${formatDuration(seconds)}, ${HOW_FAR[side]} ${withUnit(formatValue(parameter, extreme), parameter, units)}`,
});
