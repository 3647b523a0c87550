import { Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/Card';
import Choices from '../../components/Choices';
import Text from '../../components/Text';
import { isolate } from '../../rules/text/textDirection';
import { plural } from '../../rules/text/wording';
import { useActions } from '../../state/storesContext';
import { describeProfileChange, describeSessions } from './backupWords';
import LeftOut from './LeftOut';

const ANSWERS = [
  { key: 'same', label: 'Same person' },
  { key: 'other', label: 'Someone else' },
];

const Hint = ({ text }) =>
  text ? (
    <Text variant="label" tone="label">
      {text}
    </Text>
  ) : null;

function Namesake({ inBackup, name, namesake, owned, isJoining }) {
  const { setSamePerson } = useActions('restore');
  const question = `Is this ${isolate(namesake.name)} the same person?`;
  return (
    <>
      <View accessible>
        <Text bold>{question}</Text>
        <Text variant="label">{`On this phone: ${describeSessions(namesake)}`}</Text>
        <Text variant="label">{`In the backup: ${describeSessions(owned)}`}</Text>
      </View>
      <Choices
        label={question}
        options={ANSWERS}
        value={isJoining ? 'same' : 'other'}
        onChange={(answer) => setSamePerson(inBackup, answer === 'same')}
      />
      <Hint
        text={
          isJoining
            ? 'They become one profile, which keeps the settings that it has on this phone.'
            : `The backup’s profile is added as ${isolate(name)}.`
        }
      />
    </>
  );
}

const Gains = ({ profile, isPreview }) => (
  <View accessible>
    <Text bold>{profile.name}</Text>
    {(profile.isNew || profile.added.count > 0) && <Text variant="label">{describeSessions(profile.added)}</Text>}
    {isPreview && <Hint text={describeProfileChange(profile)} />}
  </View>
);

/** What a restore brings to each profile, and what it leaves out. */
export default function Additions({ profiles, updatedCount, unchangedCount, isPreview, ...loss }) {
  const shown = profiles.filter((profile) => isPreview || profile.isNew || profile.added.count > 0);
  return (
    <>
      {shown.map((profile) => (
        <Fragment key={profile.inBackup}>
          <Divider />
          {isPreview && profile.namesake ? (
            <Namesake {...profile} />
          ) : (
            <Gains profile={profile} isPreview={isPreview} />
          )}
        </Fragment>
      ))}
      {shown.length > 0 && <Divider />}
      {isPreview && updatedCount > 0 && (
        <Hint text={`The backup has a later or more complete copy of ${plural(updatedCount, 'session')}.`} />
      )}
      {isPreview && unchangedCount > 0 && (
        <Hint text={`It also holds ${plural(unchangedCount, 'session')} that this phone has already.`} />
      )}
      <LeftOut sessions={loss.unreadable} parts={loss.lostParts} beyondLimits={loss.beyondLimits} />
    </>
  );
}
