import { PARAMETERS, PARAMETERS_WITH_CONFIDENCE } from '../../rules/parameters';
import { kindOf } from '../../rules/sessionKinds';
import { useActions } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';
import { describeMissing, describePlace } from './usualWords';

/**
 * What is said of a session's averages: `remarkOn(parameter)` sets one beside the usual range, the `footnote` is for all
 * of them, and `error` is a failed read. Each may be null.
 */
export function useUsualWords(session) {
  const { id, profileId, deviceId, summary } = session;
  const { readUsualFor } = useActions('trends');
  const { reportsRrpOrPvi } = useActions('sensor');
  const { data: usual, error } = useQuery(`${id} ${profileId}`, () => readUsualFor(session));

  const unsettled = PARAMETERS_WITH_CONFIDENCE.filter(({ key }) => !summary[key]).map(({ label }) => label);
  const wereExpected = reportsRrpOrPvi(deviceId) || unsettled.length < PARAMETERS_WITH_CONFIDENCE.length;
  // A newcomer is told once, and not beside each average.
  const missing = new Set(PARAMETERS.filter(({ key }) => summary[key]).map(({ key }) => usual?.[key].missing));
  const [allMissing] = missing.size === 1 ? missing : [];
  const footnotes = [
    wereExpected && unsettled.length > 0 && `${unsettled.join(' and ')} never reached high confidence.`,
    allMissing && `${describeMissing(kindOf(session), allMissing)}.`,
  ];

  return {
    remarkOn(parameter) {
      const range = usual?.[parameter.key];
      if (!range || !summary[parameter.key] || allMissing) return null;
      if (range.missing) return describeMissing(kindOf(session), range.missing);
      return describePlace(parameter, summary[parameter.key].avg, range);
    },
    footnote: footnotes.filter(Boolean).join(' ') || null,
    error: error ? `Could not read your usual range. ${error}` : null,
  };
}
