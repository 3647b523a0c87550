import { addProfile, getLive, record } from '../flows';

export default {
  async 'syncing a second profile asks first, and a changed form asks before it is left'(app) {
    await getLive(app, { health: true });
    await app.tab('Profiles');
    await app.press('Add profile');
    await app.toggle('Sync to Demo Health');
    await app.sees(/two people’s readings will mix/);
    await app.press('Turn on');
    await app.type('Birth year (optional)', '1850');
    await app.press('Save');
    await app.sees('Enter a name.');
    await app.sees(/^Enter a year from/);
    await app.press('Back');
    await app.press('Leave');
    await app.has('profile', 1);
  },

  async 'the switch in Settings asks only when someone else syncs'(app) {
    await getLive(app);
    await addProfile(app, 'Alex');
    await app.press('Switch to Alex');
    await app.tab('Settings');
    await app.toggle('Sync for Alex');
    await app.offersSwitch('Sync for Alex', true);
    await app.tab('Profiles');
    await app.press('Switch to Sam');
    await app.tab('Settings');
    await app.toggle('Sync for Sam');
    await app.sees(/two people’s readings will mix/);
    await app.press('Cancel');
    await app.offersSwitch('Sync for Sam', false);
  },

  async 'a profile that is added from Live becomes the active one, and one added in Profiles does not'(app) {
    await getLive(app);
    await app.press('Sam, switch profile');
    await app.press('Add profile');
    await app.type('Name', 'Alex');
    await app.press('Save');
    await app.shows('recording-for', /^Alex$/);
    await addProfile(app, 'Kim');
    await app.offers('Alex, active');
  },

  async 'a name that is taken is refused at its field, and a birth year shows on the row'(app) {
    await getLive(app);
    await app.tab('Profiles');
    await app.press('Add profile');
    await app.type('Name', 'SAM');
    await app.type('Birth year (optional)', '1984');
    await app.press('Save');
    await app.sees(/^There is already a profile called Sam/);
    await app.type('Name', 'Alex');
    await app.press('Save');
    await app.shows('profile', /Alex.*Born 1984/);
  },

  async 'a session under the wrong name is moved, and the name on Live switches profile in two taps'(app) {
    await getLive(app, { health: true });
    await addProfile(app, 'Alex');
    await app.tab('Live');
    await record(app, [5]);
    await app.press('View');
    await app.shows('session-owner', /Sam/);
    await app.sees('Synced to Demo Health');
    await app.press('Sam, move to another profile');
    await app.press(/Alex$/);
    await app.sees(/will be removed from Demo Health/);
    await app.press('Move');
    await app.shows('session-owner', /Alex/);
    await app.doesNotSee(/Demo Health/);

    await app.press('Back');
    await app.press('Sam, switch profile');
    await app.press(/Alex$/);
    await app.shows('recording-for', /^Alex$/);
    await app.tab('History');
    await app.has('session-row', 1);
  },
};
