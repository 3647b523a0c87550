import { plural } from '../rules/wording';
import { onReturn } from './appState';

/**
 * Keeps deleted data out of the app's files, starting behind `load`. Whatever fails is tried again on a return or at
 * the next launch. Only damage to what `load` reads makes the launch wait.
 */
export async function loadWithUpkeep({ database, shareSheet, appState, notices }, load) {
  const { resume, despiteDamage, onErase, onLoss, onFailedRepair } = database.erasure;
  const clearExports = () => shareSheet.clearExports().catch(() => {});

  onErase(clearExports);
  onLoss(({ lostCount, lostSettings }) => {
    const lost = [lostCount > 0 && plural(lostCount, 'session'), lostSettings && 'some settings'].filter(Boolean);
    notices.getState().warn(`Damaged storage has cost ${lost.join(' and ')}`, 'Everything else was kept.');
  });
  // It is tried again on each return, and once is enough to say so.
  const stopReporting = onFailedRepair((error) => {
    stopReporting();
    notices.getState().report('Damaged storage could not be repaired', error);
  });
  await despiteDamage(load);
  onReturn(appState, resume);
  clearExports();
  resume();
}
