import { plural } from '../rules/wording';
import { onReturn } from './appState';

/** Keeps deleted data out of the app's files. Whatever fails is tried again on a return or at the next launch. */
export function startUpkeep({ database, shareSheet, appState, notices }) {
  const { resume, onErase, onLoss } = database.erasure;
  const clearExports = () => shareSheet.clearExports().catch(() => {});

  onErase(clearExports);
  onLoss((count) =>
    notices.getState().warn(`${plural(count, 'session')} could not be read`, 'A backup can bring back what it holds.'),
  );
  onReturn(appState, resume);
  clearExports();
  resume();
}
