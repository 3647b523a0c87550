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
  // Jitter cancels out along an unbroken series of readings, so each break between them adds its own doubt.
  let breaks = 0;
  let followsBreak = false;

  function count(spacing, sign) {
    total += sign * spacing.ms;
    if (spacing.followsBreak) breaks += sign;
    return spacing;
  }

  return {
    learn(ms) {
      const isBreak = ms < FASTEST_MS || ms > FURTHEST_MS;
      if (!isBreak) spacings.push(count({ ms, followsBreak }, 1));
      if (spacings.length > REMEMBERED) count(spacings.shift(), -1);
      followsBreak = isBreak;
    },

    period() {
      const series = spacings[0]?.followsBreak ? breaks : breaks + 1;
      const isFast = total + (series + 0.5) * JITTER_MS < spacings.length * SECOND_MS;
      return isFast ? Math.max(FASTEST_MS, (total - JITTER_MS) / spacings.length) : SECOND_MS;
    },
  };
}
