import { MAX_COLUMNS, halveColumns, widenColumn } from './charts/thinning';
import { PARAMETERS, mapParameters } from './parameters';
import { isValidSample, quality } from './readings';
import { LONG_SECONDS } from './sessionKinds';

/** `timesByValue` says how often each value came, so that the sum does not depend on their order. */
function figuresOf(timesByValue) {
  if (timesByValue.size === 0) return null;
  const tally = [...timesByValue].sort((a, b) => a[0] - b[0]);
  let total = 0;
  let count = 0;
  for (const [value, times] of tally) {
    total += value * times;
    count += times;
  }
  const [min, max] = [tally[0][0], tally.at(-1)[0]];
  // Rounding in the sum must not put the average of equal values beside them.
  return { min, avg: Math.min(max, Math.max(min, total / count)), max, count };
}

/**
 * Gathers all that is shown of a session, one sample at a time and in bounded memory, so that neither saving nor
 * charting a whole session has to go through its samples. The overview is described in charts/thinning.js.
 */
export function createSummariser() {
  const tallies = mapParameters(() => new Map());
  const series = mapParameters(() => ({ good: [], low: [] }));
  let columnSeconds = 1;
  let sampleCount = 0;
  let validCount = 0;
  let seconds = 0;
  let isLong = false;

  function add(sample) {
    while (sample.second >= columnSeconds * MAX_COLUMNS) {
      columnSeconds *= 2;
      for (const one of Object.values(series)) {
        one.good = halveColumns(one.good);
        one.low = halveColumns(one.low);
      }
    }
    sampleCount += 1;
    seconds = sample.second + 1;
    if (isValidSample(sample)) {
      validCount += 1;
      isLong = seconds >= LONG_SECONDS;
    }

    const column = Math.floor(sample.second / columnSeconds);
    for (const parameter of PARAMETERS) {
      const grade = quality(sample, parameter);
      if (grade === 'missing') continue;
      const { key } = parameter;
      const value = sample[key];
      widenColumn(series[key][grade], column, value, value, 1);
      if (grade === 'good') tallies[key].set(value, (tallies[key].get(value) ?? 0) + 1);
    }
  }

  const result = () => ({
    sampleCount,
    validCount,
    seconds,
    isLong,
    summary: mapParameters(({ key }) => figuresOf(tallies[key])),
    overview: { from: 0, to: seconds, columnSeconds, validCount, series },
  });

  return { add, result };
}

export function summariseSamples(samples) {
  const summariser = createSummariser();
  samples.forEach(summariser.add);
  return summariser.result();
}
