import { getLive } from '../acceptance/flows';
import { test } from './fixtures';
import { chooseFiles } from './importFiles';

test('the Demo panel’s sample file is imported, undone, and imported once', async ({ app }) => {
  await getLive(app);
  await app.press('Demo');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Make a sample file to import')]);
  const file = await download.path();
  await app.press('Back');

  async function importSample() {
    await chooseFiles(app, file);
    await app.sees('Add 2 sessions to Sam?');
    await app.press('Import');
    await app.sees('Added 2 sessions to Sam');
  }
  await app.tab('History');
  await app.press('Import readings');
  await importSample();
  await app.press('Done');
  await app.relaunch();
  await app.tab('Settings');
  await app.press('Import readings');
  await app.sees('Last import: 2 sessions');
  await app.press('Undo');
  await app.sees(/^This deletes 2 sessions, dated /);
  await app.press('Delete');
  await app.notifies('Import undone');
  await app.doesNotSee(/Last import/);

  await importSample();
  await app.press('See in Trends');
  await app.sees('Lowest SpO2');
  await app.tab('History');
  await app.press(/Night/);
  await app.sees(/Imported from ViHealth/);
  await app.press('Back');

  await app.tab('Settings');
  await app.press('Import readings');
  await chooseFiles(app, file);
  await app.sees('Nothing to add to Sam');
  await app.sees(/2 sessions already here/);
});
