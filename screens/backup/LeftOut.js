import { useState } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { plural } from '../../rules/wording';
import { nameSession } from './backupWords';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_PRESS = 50;

/** Names the sessions that are damaged. */
export default function LeftOut({ sessions }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (sessions.length === 0) return null;
  return (
    <Notice text={`Left out: ${plural(sessions.length, 'damaged session')} that cannot be read.`}>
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
