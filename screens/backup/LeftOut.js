import { useState } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { plural } from '../../rules/wording';
import { listParts, nameSession } from './backupWords';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_PRESS = 50;

function DamagedSessions({ sessions }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Notice text={`${plural(sessions.length, 'session')} ${sessions.length === 1 ? 'is' : 'are'} damaged.`}>
      {sessions.slice(0, shown).map((session, place) => (
        <Text key={place} variant="label" tone="onNotice" bold>
          {nameSession(session)}
        </Text>
      ))}
      {sessions.length > shown && (
        <Button compact kind="quiet" title="Show more" onPress={() => setShown(shown + SHOWN_PER_PRESS)} />
      )}
    </Notice>
  );
}

/** What a file could not give: damaged `sessions`, its other damaged `parts`, and what is `beyondLimits`. */
export default function LeftOut({ sessions, parts = [], beyondLimits = 0 }) {
  return (
    <>
      {sessions.length > 0 && <DamagedSessions sessions={sessions} />}
      {parts.length > 0 && <Notice text={`Left out because of damage: ${listParts(parts)}.`} />}
      {beyondLimits > 0 && (
        <Notice
          text={`Left out: ${beyondLimits.toLocaleString()} of the tags and notes, which are too long or too many for the app.`}
        />
      )}
    </>
  );
}
