import { getLive, record } from '../flows';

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
};
