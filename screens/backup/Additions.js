import { Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/Card';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { plural } from '../../rules/wording';
import { describePlace, describeSessions } from './backupWords';
import LeftOut from './LeftOut';

/** What a restore adds to each profile, and what it leaves out. */
export default function Additions({ profiles, alreadyHere, unreadable, lostThresholds, lostTags, isPreview }) {
  return (
    <>
      {profiles.map((profile) => (
        <Fragment key={profile.id}>
          <Divider />
          <View accessible>
            <Text bold>{profile.name}</Text>
            <Text variant="label">{describeSessions(profile)}</Text>
            {isPreview && (
              <Text variant="label" tone="label">
                {describePlace(profile)}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
      {profiles.length > 0 && <Divider />}
      {isPreview && alreadyHere > 0 && (
        <Text variant="label" tone="label">
          {`${plural(alreadyHere, 'session')} in this backup ${alreadyHere === 1 ? 'is' : 'are'} already on this phone.`}
        </Text>
      )}
      <LeftOut sessions={unreadable} />
      {lostThresholds && <Notice text="The thresholds in this backup are damaged, so new profiles get the defaults." />}
      {lostTags && <Notice text="Some tags in this backup are damaged and cannot be read." />}
    </>
  );
}
