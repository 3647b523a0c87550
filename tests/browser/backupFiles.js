import { test } from '@playwright/test';

/** Downloads the backup that is ready, and gives its path. */
export async function download(app, name = 'backup.db') {
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.press('Download backup')]);
  await file.saveAs(test.info().outputPath(name));
  return test.info().outputPath(name);
}

export async function pick(app, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Restore a backup')]);
  await chooser.setFiles(file);
}
