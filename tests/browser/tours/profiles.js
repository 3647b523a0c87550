import { LONG_NAME, addProfile, getLive, record } from '../../acceptance/flows';

const UNBROKEN_NAME = 'W'.repeat(30);

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME, health: true });
  await addProfile(app, UNBROKEN_NAME);
  await app.press(/^Edit Maria/);
  await app.type('Birth year (optional)', '1984');
  await inspect('Profile Edit');
  await app.press('Save');
  await app.sees('Born 1984');
  await inspect('Profiles');

  await app.tab('Live');
  await record(app, [5]);
  await app.press('View');
  await app.press(/move to another profile$/);
  await inspect('Move');
  await app.press(/W$/);
  await inspect('Move, and the health store');
  await app.press('Move');
  await app.shows('session-owner', /WWW/);
  await inspect('Moved session');
  await app.press('Back');
  await app.press(/switch profile$/);
  await inspect('Switch profile');
  await app.press(/W$/);
  await app.shows('recording-for', /WWW/);
  await inspect('Live, with an unbroken name');
  await app.tab('Profiles');
  await app.press(/^Delete W/);
  await inspect('Delete profile');

  await app.page.evaluate(() => globalThis.localStorage.removeItem('activeProfileId'));
  await app.relaunch();
  await app.sees('Whose readings come next?');
  await inspect('Whose readings');
  await app.press(/WWW/);
  await app.shows('recording-for', /WWW/);
  await app.tab('Settings');
  await app.offers(/^Sync status/);
  await inspect('Settings, with an unbroken name');
}
