import { PARAMETERS, mapParameters } from './parameters';
import { isValidSample, quality } from './readings';
import { LONG_SECONDS } from './sessionKinds';
import { MAX_COLUMNS, halveColumns, widenColumn } from './thinning';

function figuresOf(tally) {
  if (tally.length === 0) return null;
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
 * opening a session has to go through its samples.
 *
 * For each parameter the overview has a `tally` of [value, seconds] for the values that count, and chart columns of
 * `columnSeconds` each for those (`good`) and for the low-confidence ones (`low`).
 */
export function createSummariser() {
  const series = mapParameters(() => ({ tally: new Map(), good: [], low: [], lowCount: 0 }));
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
      const one = series[parameter.key];
      const value = sample[parameter.key];
      widenColumn(one[grade], column, value, value);
      if (grade === 'good') one.tally.set(value, (one.tally.get(value) ?? 0) + 1);
      else one.lowCount += 1;
    }
  }

  function result() {
    const sorted = mapParameters(({ key }) => ({
      ...series[key],
      tally: [...series[key].tally].sort((a, b) => a[0] - b[0]),
    }));
    return {
      sampleCount,
      validCount,
      seconds,
      isLong,
      summary: mapParameters(({ key }) => figuresOf(sorted[key].tally)),
      overview: { columnSeconds, series: sorted },
    };
  }

  return { add, result };
}

export function summariseSamples(samples) {
  const summariser = createSummariser();
  samples.forEach(summariser.add);
  return summariser.result();
}
