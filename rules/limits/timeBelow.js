import { PARAMETER } from '../parameters';
import { forEachValue } from '../samples/track';
import { MAX_SECONDS_APART } from './stretches';

const HIGHEST = PARAMETER.spo2.range[1];

/**
 * `[seconds, times]` below each low SpO2 limit, from 100 down to the last that was passed. It is stored with a session,
 * so that a change of limit needs no samples. `times` is the number of stretches.
 */
export function belowEachLimit(track) {
  const below = [];
  const latest = [];
  forEachValue(track, PARAMETER.spo2, 'good', (second, value) => {
    for (let at = 0; at < HIGHEST - value; at++) {
      const figures = (below[at] ??= [0, 0]);
      figures[0] += 1;
      if (!(second - latest[at] <= MAX_SECONDS_APART)) figures[1] += 1;
      latest[at] = second;
    }
  });
  return below;
}

/** Where a limit's figures are in that list. */
export const placeOfLimit = (low) => HIGHEST - Math.ceil(low);

export function belowLimit(spo2Below, low) {
  const [seconds, times] = spo2Below[placeOfLimit(low)] ?? [0, 0];
  return { seconds, times };
}

/** The figures that describe a night, besides its averages. The last two are null while no SpO2 limit is in force. */
export function nightMeasures({ summary, spo2Below }, limits) {
  const below = summary.spo2 && limits.spo2 && belowLimit(spo2Below, limits.spo2.low);
  return { lowest: summary.spo2?.min ?? null, timeBelow: below?.seconds ?? null, timesBelow: below?.times ?? null };
}
