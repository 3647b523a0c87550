import { PARAMETERS_WITH_CONFIDENCE, PARAMETER, PARAMETERS, inRange, roundTo } from '../parameters';

export const READING_LIFETIME_MS = 3000;
export const MIN_VALID_SAMPLES = 5;

/** Real sensors also send frames that hold only pleth points or the battery level. */
export const hasValues = (frame) => frame.signalOk !== undefined;

/** A frame's values with the valid ranges applied. A sample is a reading with the `second` that it belongs to. */
export function toReading(frame) {
  const reading = { signalOk: frame.signalOk === true };
  for (const parameter of PARAMETERS) {
    const { key, confidence } = parameter;
    reading[key] = inRange(parameter, frame[key]) ? roundTo(frame[key], parameter.decimals) : null;
    if (confidence) {
      const grade = (frame[confidence.frame] ?? confidence.whenAbsent) === 'high' ? 'high' : 'low';
      reading[confidence.sample] = reading[key] === null ? null : grade;
    }
  }
  return reading;
}

/** How far a value can be trusted: 'good', 'low' (shown dim, never counted) or 'missing' (not shown). */
export function quality(reading, { key, confidence }) {
  if (!reading?.signalOk || reading[key] === null) return 'missing';
  return confidence && reading[confidence.sample] !== 'high' ? 'low' : 'good';
}

/** The one rule for whether a value counts: in summaries, trends, alarms, the recovery test and the health store. */
export const counts = (reading, parameter) => quality(reading, parameter) === 'good';

export const shownValue = (reading, parameter) =>
  quality(reading, parameter) === 'missing' ? null : reading[parameter.key];

/** A sample is *valid* if either of these counts. */
export const VITAL_PARAMETERS = [PARAMETER.spo2, PARAMETER.pr];

export const isValidSample = (sample) => VITAL_PARAMETERS.some((parameter) => counts(sample, parameter));

export const hasRrpOrPvi = (reading) => PARAMETERS_WITH_CONFIDENCE.some(({ key }) => reading[key] !== null);
