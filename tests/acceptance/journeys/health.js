import { addDays, addProfile, getLive, record } from '../flows';

export default {
  async 'a denied health store leaves a session off, with a way to mend it and send'(app) {
    await getLive(app, { health: true });
    await app.demo('setHealthMode', 'deny');
    await record(app, [5]);
    await app.notifies('Saved on this phone only');
    await app.press('View');
    await app.sees('Not sent to Demo Health');
    await app.press('Open Demo Health settings');
    await app.press('Send');
    await app.sees('Synced to Demo Health');
  },

  async 'a session says which averages were left out, and sends the rest once they are allowed'(app) {
    await getLive(app, { health: true });
    await app.demo('setHealthMode', 'partial');
    await record(app, [5]);
    await app.tab('Settings');
    await app.offers('Sync status, 1 partly sent');
    await app.tab('History');
    await app.press(/Reading · /);
    await app.sees('Partly synced to Demo Health');
    await app.sees('Sent: Pulse. Left out: SpO2 and RRp.');
    await app.doesNotSee('Send the rest');
    await app.press('Open Demo Health settings');
    await app.press('Send the rest');
    await app.sees('Synced to Demo Health');
  },

  async 'a synced session that is moved while permission is denied is not sent, here and in Settings'(app) {
    await getLive(app, { health: true });
    await app.tab('Profiles');
    await app.press('Add profile');
    await app.type('Name', 'Alex');
    await app.toggle('Sync to Demo Health');
    await app.press('Turn on');
    await app.press('Save');
    await app.tab('Live');
    await record(app, [5]);
    await app.press('View');
    await app.sees('Synced to Demo Health');
    await app.demo('setHealthMode', 'deny');
    await app.press('Sam, move to another profile');
    await app.press('Alex');
    await app.press('Move');
    await app.shows('sync-status', /Not sent to Demo HealthWhat was sent earlier is still there/);
    await app.press('Back');
    await app.tab('Profiles');
    await app.press('Switch to Alex');
    await app.tab('Settings');
    await app.offers('Sync status, 1 not sent');
  },

  async 'Settings counts the unsent sessions, leads to them, and sends them all'(app) {
    await getLive(app, { health: true });
    await record(app, [5]);
    await addDays(app, [1, 2]);
    await app.tab('Settings');
    await app.press(/^Sync status/);
    await app.shows('health-settings', /Not sent2 sessions/);
    await app.press('Show unsent');
    await app.has('session-row', 2);

    await app.tab('Settings');
    await app.press(/^Sync status/);
    await app.demo('setHealthMode', 'refuse');
    await app.press('Send all');
    await app.press('Send');
    await app.notifies('Demo Health declined it.');
    await app.shows('health-settings', /Failed2 sessions/);

    await app.press('Back');
    await addProfile(app, 'Alex');
    await app.press('Switch to Alex');
    await app.tab('Settings');
    await app.press(/^Sync status/);
    await app.shows('health-settings', /^Sync for AlexOff$/);
    await app.press('Back');
    await app.tab('Profiles');
    await app.press('Switch to Sam');
    await app.tab('Settings');
    await app.press(/^Sync status/);
    await app.demo('setHealthMode', 'allow');
    await app.press('Retry');
    await app.doesNotSee('2 sessions');
  },

  async 'deleting a session offers to remove it from the health store, and Settings shows what still waits'(app) {
    await getLive(app, { health: true });
    await record(app, [5]);
    await app.press('View');
    await app.sees('Synced to Demo Health');
    await app.demo('setHealthMode', 'fail');
    await app.press(/^Delete/);
    await app.toggle('Remove from Demo Health too');
    await app.press('Delete');
    await app.tab('Settings');
    await app.press(/^Sync status/);
    await app.shows('health-settings', /Still to be removed.*1 session/);
    await app.press('Retry');
    await app.notifies('Still not removed');
    await app.demo('setHealthMode', 'allow');
    await app.press('Retry');
    await app.doesNotSee(/Still to be removed/);
  },
};
