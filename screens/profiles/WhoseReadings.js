import Card from '../../components/Card';
import ListRow, { Ruled } from '../../components/ListRow';
import Page from '../../components/Page';
import PageTitle from '../../components/PageTitle';
import Text from '../../components/Text';
import { useActions, useCommands, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import { useQuery } from '../hooks/useQuery';
import { describeActivity } from './ProfileCard';
import { profileOptions } from './profileOptions';

/** Asks which profile is the active one, and calls `onChosen` once it is. */
export default function WhoseReadings({ text = 'New readings go to the profile that you choose.', onChosen }) {
  const attempt = useAttempt();
  const { switchProfile } = useCommands();
  const profiles = useSelect('profiles', (state) => state.profiles);
  const activity = useQuery('activity', useActions('profiles').readActivity);

  async function choose(id) {
    if (await attempt('Could not switch', () => switchProfile(id))) onChosen?.();
  }

  return (
    <Card title="Whose readings come next?">
      <Text tone="label">{text}</Text>
      <Ruled>
        {profileOptions(profiles).map(({ key, label }) => (
          <ListRow key={key} title={label} value={describeActivity(activity.data?.[key])} onPress={() => choose(key)} />
        ))}
      </Ruled>
    </Card>
  );
}

/** Stands in for the tabs while it is not known which profile is active. */
export const WhoseReadingsPage = () => (
  <Page belowStatusBar>
    <PageTitle title="Choose a profile" />
    <WhoseReadings text="The app cannot tell who used it last. New readings go to the profile that you choose." />
  </Page>
);
