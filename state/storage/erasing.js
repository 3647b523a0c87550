import { onReturn } from '../app/appState';

/** Keeps deleted data out of the app's files. Whatever fails is tried again on a return, or at the next launch. */
export function keepErasing({ database: { erasing }, shareSheet, appState }) {
  const clearExports = () => shareSheet.clearExports().catch(() => {});
  const resume = () => erasing.resume().catch(() => {});

  erasing.onErase(clearExports);
  onReturn(appState, resume);
  clearExports();
  resume();
}
