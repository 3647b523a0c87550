import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useConfirm } from '../components/Dialog';
import LeftOut from '../screens/backup/LeftOut';
import { findProfile } from '../state/profiles/profiles';
import { useSelect, useStores } from '../state/storesContext';

const UNFINISHED = {
  restore: {
    title: 'The restore did not finish',
    text: 'The app was closed before all of the backup was added. Restore the same file again to add the rest.',
    yes: 'Restore again',
    route: 'Backup',
  },
  import: {
    title: 'The import did not finish',
    text: 'The app was closed before all of the sessions were added. Import the same files again to add the rest.',
    yes: 'Import again',
    route: 'Import',
  },
};

/**
 * Tells of a restore or an import that a kill cut off, and of what a repair lost. Each is told until it is answered.
 */
export default function StorageNews() {
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { unfinished, restore, damage, profiles, notices } = useStores();
  // Compared as text, since each load of the preferences makes a new object.
  const repair = useSelect('preferences', ({ lastRepair }) => lastRepair && JSON.stringify(lastRepair));

  /** With no profile, the first screen offers a restore itself. */
  async function offer({ route, yes, ...words }, dismiss) {
    const canGo = profiles.getState().activeId !== null;
    const agreed = await confirm({ ...words, kind: 'primary', yes: canGo && yes, no: canGo ? 'Not now' : 'OK' });
    if (agreed) navigation.navigate(route);
    await dismiss().catch(() => {});
  }

  const tellOfJob = useEffectEvent(() => {
    const words = UNFINISHED[unfinished.leftOver()];
    if (words === UNFINISHED.restore) restore.getState().noteInterrupted();
    if (words) offer(words, unfinished.dismiss);
  });

  const tellOfRepair = useEffectEvent(({ hasLoss, sessions, ...loss }) => {
    const { dismissRepair, kept } = damage.getState();
    if (!hasLoss) {
      notices.getState().tell('Damaged storage was repaired', 'Nothing was lost.');
      return dismissRepair().catch(() => {});
    }
    const named = sessions.map((lost) => ({ ...lost, name: findProfile(profiles.getState(), lost.profileId)?.name }));
    const words = {
      title: 'Some of your data was damaged',
      text: `The app kept all that it could read. A backup can bring back the rest.${kept.length > 0 ? ' The damaged file is in Settings.' : ''}`,
      body: () => <LeftOut {...loss} sessions={named} />,
      yes: 'Restore a backup',
      route: 'Backup',
    };
    offer(words, dismissRepair);
  });

  useEffect(() => tellOfJob(), []);
  useEffect(() => {
    if (repair) tellOfRepair(JSON.parse(repair));
  }, [repair]);
  return null;
}
