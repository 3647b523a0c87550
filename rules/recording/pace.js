export const SECOND_MS = 1000;
/** Jitter of 250 ms either way can put two readings this much closer together, or further apart. */
export const JITTER_MS = 500;
/** Whatever the sensor, readings any closer than this were held up. */
export const FASTEST_MS = 100;

const REMEMBERED = 30;
// If two readings are further apart than this, one between them is missing.
const FURTHEST_MS = 1750;

/**
 * Learns the time between a sensor's readings. That is a second, unless the sensor is clearly faster. In doubt it gives
 * the shorter time.
 */
export function createPace() {
  const spacings = [];
  let total = 0;

  return {
    learn(spacing) {
      if (spacing < FASTEST_MS || spacing > FURTHEST_MS) return;
      total += spacing;
      if (spacings.push(spacing) > REMEMBERED) total -= spacings.shift();
    },

    period() {
      const isFast = total + 1.5 * JITTER_MS < spacings.length * SECOND_MS;
      return isFast ? Math.max(FASTEST_MS, (total - JITTER_MS) / spacings.length) : SECOND_MS;
    },
  };
}
