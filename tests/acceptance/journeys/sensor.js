import { getLive, onboard, record } from '../flows';

export default {
  async 'pairing says what to do when permission is denied or nothing is found'(app) {
    await app.launch();
    await app.demo('play', 'denied');
    await onboard(app);
    await app.press('Open settings');
    await app.sees('Searching…');
    await app.demo('play', 'emptyScan');
    await app.wait(15_500);
    await app.sees('No sensor found');
    await app.demo('play', 'steady');
    await app.press('Search again');
    await app.wait(1000);
    await app.sees('Strong signal (-52 dBm)');
  },

  async 'Settings changes the units and forgets the sensor, keeping its sessions'(app) {
    await getLive(app);
    await record(app, [5]);
    await app.tab('Settings');
    await app.choose('/min');
    await app.press('Forget');
    await app.press('Forget');
    await app.sees('No sensor is paired.');

    await app.relaunch();
    await app.sees('Connect a sensor');
    await app.tab('History');
    await app.shows('session-row', /PR 64\.0 \/min/);
  },
};
