import { Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/Card';
import FirstFew from '../../components/FirstFew';
import Text, { Hint } from '../../components/Text';
import { isolate } from '../../rules/text/textDirection';
import { formatDateAndTime } from '../../rules/text/time';
import { plural } from '../../rules/text/wording';
import { describeKept, describePerson, describeProfileChange, describeSessions } from './backupWords';
import LeftOut from './LeftOut';
import WhoIsThis from './WhoIsThis';

const SHOWN_AT_FIRST = 3;

function Profile({ profile, isPreview }) {
  const { inBackup, name, candidates, isNew, added } = profile;
  const isAsked = isPreview && candidates.length > 0;
  const change = isPreview && describeProfileChange(profile);
  return (
    <>
      <View accessible>
        <Text bold>{isAsked ? inBackup.name : name}</Text>
        {isAsked && <Text variant="label">{describePerson(inBackup.birthYear, inBackup.owned)}</Text>}
        {!isAsked && (isNew || added.count > 0) && <Text variant="label">{describeSessions(added)}</Text>}
      </View>
      {isAsked && <WhoIsThis {...profile} />}
      {change && <Hint>{change}</Hint>}
    </>
  );
}

/** Some `lines`, and then each of `sessions` by its date, with a `note` and `tags` of the backup's. */
function Section({ title, lines, sessions }) {
  if (lines.length + sessions.length === 0) return null;
  return (
    <>
      <Divider />
      <Text bold>{title}</Text>
      {lines.length > 0 && <Text variant="label">{lines.join('\n')}</Text>}
      <FirstFew items={sessions} count={SHOWN_AT_FIRST}>
        {({ startedAt, utcOffset, note, tags }, place) => (
          <View key={place} accessible>
            <Hint>{formatDateAndTime(startedAt, utcOffset)}</Hint>
            <Text variant="label" selectable>
              {[note && `“${isolate(note)}”`, ...tags.map(isolate)].filter(Boolean).join(' · ')}
            </Text>
          </View>
        )}
      </FirstFew>
    </>
  );
}

/** What a restore brings to each profile and what it leaves out, and in its preview, what it does to what is here. */
export default function Additions({ isPreview, ...restore }) {
  const { profiles, gains, mendedCount, keptNotes, alreadyHere } = restore;
  const isShown = (one) =>
    one.isNew || one.added.count > 0 || (isPreview && (one.candidates.length > 0 || describeProfileChange(one)));
  const mended = mendedCount > 0 ? [`The samples that ${plural(mendedCount, 'session')} lost to damage.`] : [];
  return (
    <>
      {isPreview && alreadyHere > 0 && <Hint>{`Already on this phone: ${plural(alreadyHere, 'session')}.`}</Hint>}
      {profiles.filter(isShown).map((profile) => (
        <Fragment key={profile.inBackup.id}>
          <Divider />
          <Profile profile={profile} isPreview={isPreview} />
        </Fragment>
      ))}
      {isPreview && <Section title="Added to sessions on this phone" lines={mended} sessions={gains} />}
      {isPreview && (
        <Section title="Differs, and stays as it is here" lines={describeKept(restore)} sessions={keptNotes} />
      )}
      <LeftOut sessions={restore.unreadable} parts={restore.lostParts} beyondLimits={restore.beyondLimits} />
    </>
  );
}
