import { PARAMETERS, PARAMETERS_WITH_CONFIDENCE } from '../../rules/parameters';
import { useActions, useStores } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';
import { describeMissing, describePlace, describeTooFew } from './usualWords';

/**
 * What is said of a session's averages: `remarkOn(parameter)` sets one beside the usual range, the `footnote` is for all
 * of them, and `error` is a failed read. Each may be null.
 */
export function useUsualWords(session) {
  const { id, profileId, deviceId, summary } = session;
  const { readUsualFor, readUsualToday } = useStores().trends;
  const { reportsRrpOrPvi } = useActions('sensor');
  const averaged = PARAMETERS.filter(({ key }) => summary[key]);
  const { data, error } = useQuery(`${id} ${profileId}`, async () => {
    const usual = await readUsualFor(session);
    const isLacking = averaged.some(({ key }) => usual?.[key].missing);
    return { usual, today: isLacking && (await readUsualToday(session)) };
  });
  const { usual, today } = data ?? {};

  /** A count of what is still needed holds only while this session is all that has been added since. */
  function lackInWords({ key }) {
    const missing = usual?.[key].missing;
    if (!missing) return null;
    const { kind } = session;
    return today[key].missing === missing - 1 ? describeMissing(kind, missing) : describeTooFew(kind);
  }

  const unsettled = PARAMETERS_WITH_CONFIDENCE.filter(({ key }) => !summary[key]).map(({ label }) => label);
  const wereExpected = reportsRrpOrPvi(deviceId) || unsettled.length < PARAMETERS_WITH_CONFIDENCE.length;
  // A newcomer is told once, and not beside each average.
  const lacks = new Set(averaged.map(lackInWords));
  const [allLack] = lacks.size === 1 ? lacks : [];
  const footnotes = [
    wereExpected && unsettled.length > 0 && `${unsettled.join(' and ')} never reached high confidence.`,
    allLack && `${allLack}.`,
  ];

  return {
    remarkOn(parameter) {
      const range = usual?.[parameter.key];
      if (!range || !summary[parameter.key] || allLack) return null;
      return lackInWords(parameter) ?? describePlace(parameter, summary[parameter.key].avg, range);
    },
    footnote: footnotes.filter(Boolean).join(' ') || null,
    error: error ? `Could not read your usual range. ${error}` : null,
  };
}
