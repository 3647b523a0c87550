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

  async 'spot-check mode and a low battery are named on Live, and go when they are over'(app) {
    await getLive(app, { scenario: 'steady' });
    await app.press('Demo');
    await app.choose('Spot-check mode');
    await app.press('Back');
    await app.wait(2000);
    await app.shows('sensor-notice', /^The sensor is in spot-check mode.*choose Continuous in its menu\.$/);
    await app.offers('Connected: PC-60F Demo, battery 3 of 3 bars');
    await app.wait(30_000);
    await app.shows('value-spo2', /^--$/);

    await app.demo('play', 'lowBattery');
    await app.wait(1000);
    await app.shows('sensor-notice', /^The sensor’s battery is low\.$/);
    await app.offers(/battery 1 of 3 bars$/);
    await app.demo('play', 'steady');
    await app.wait(1000);
    await app.has('sensor-notice', 0);
  },

  async 'a silent link is never called connected, however often it is made again'(app) {
    await getLive(app);
    await app.demo('play', 'silent');
    await app.wait(6000);
    await app.shows('connection', /No data from the sensor/);
    await app.wait(11_000);
    await app.shows('connection', /No data from the sensor/);
    await app.demo('play', 'steady');
    await app.wait(1000);
    await app.sees('Connected: MightySat Demo');
  },

  async 'a PC-60FW that has turned itself off is waited for'(app) {
    await getLive(app, { model: 'basic' });
    await app.demo('play', 'disconnect');
    await app.sees('Waiting for the sensor…');
  },

  async 'pairing from the recovery test leads back to it'(app) {
    await app.launch();
    await onboard(app);
    await app.press('Not now');
    await app.press('Recovery Test');
    await app.press('Connect a sensor');
    await app.wait(1000);
    await app.press(/MightySat Demo/);
    await app.wait(1500);
    await app.offers('Start');
  },

  async 'Settings changes the units and forgets the sensor, keeping its sessions'(app) {
    await getLive(app);
    await record(app, [5]);
    await app.tab('Settings');
    await app.press(/^Units/);
    await app.press('/min');
    await app.press('Sensor, Connected');
    await app.press('Forget');
    await app.press('Forget');
    await app.sees('No sensor is paired.');

    await app.relaunch();
    await app.sees('Connect a sensor');
    await app.tab('History');
    await app.shows('session-row', /Pulse 64\.0 \/min/);
  },
};
