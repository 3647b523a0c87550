import FirstFew from '../../components/FirstFew';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { plural } from '../../rules/text/wording';
import { useStores } from '../../state/storesContext';
import { listParts, nameSession } from './backupWords';

const SHOWN_AT_FIRST = 3;

function DamagedSessions({ sessions }) {
  return (
    <Notice text={`${plural(sessions.length, 'session')} ${sessions.length === 1 ? 'is' : 'are'} damaged.`}>
      <FirstFew items={sessions} count={SHOWN_AT_FIRST}>
        {(session, place) => (
          <Text key={place} variant="label" tone="onNotice" bold>
            {nameSession(session)}
          </Text>
        )}
      </FirstFew>
    </Notice>
  );
}

/** What a file could not give: damaged `sessions`, its other damaged `parts`, and what is `beyondLimits`. */
export default function LeftOut({ sessions, parts = [], beyondLimits = 0 }) {
  const { regionFeaturesDisabled } = useStores().config;
  const shown = parts.filter((part) => part !== 'limits' || !regionFeaturesDisabled);
  return (
    <>
      {sessions.length > 0 && <DamagedSessions sessions={sessions} />}
      {shown.length > 0 && <Notice text={`Left out because of damage: ${listParts(shown)}.`} />}
      {beyondLimits > 0 && (
        <Notice
          text={`Left out: ${beyondLimits.toLocaleString()} of the tags and notes, which are too long or too many for the app.`}
        />
      )}
    </>
  );
}
