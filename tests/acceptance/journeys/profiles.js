import { getLive } from '../flows';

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
};
