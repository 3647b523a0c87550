import { getLive, send } from '../flows';

export default {
  async 'a valid limit is kept beside an invalid one, and an invalid one is never dropped in silence'(app) {
    await getLive(app);
    await app.press('Thresholds');
    await app.type('SpO2 high limit', '101');
    await app.type('SpO2 low limit', '94');
    await app.sees('SpO2 limits go from 0 to 100.');
    await app.press('Back');
    await app.sees('Leave without this limit?');
    await app.press('Leave');

    await app.press('Thresholds');
    await app.holds('SpO2 low limit', '94');
    await app.type('Pulse high limit', '30', { stay: true });
    await app.press('Back');
    await app.press('Stay');
    await app.holds('Pulse high limit', '30');
    await app.type('Pulse high limit', '99', { stay: true });
    await app.press('Back');
    await app.press('Thresholds');
    await app.holds('Pulse high limit', '99');
  },

  async 'Reset leaves the switch alone'(app) {
    await getLive(app);
    await app.press('Thresholds');
    await app.press('Raise Pulse low limit');
    await app.toggle('Pulse alarm');
    await app.press('Reset Pulse');
    await app.relaunch();
    await app.press('Thresholds');
    await app.holds('Pulse low limit', '40');
    await app.offersSwitch('Pulse alarm', false);
  },

  async 'thresholds can be typed, stepped, turned off and reset, and apply at once'(app) {
    await getLive(app);
    await app.press('Thresholds');
    await app.type('Pulse low limit', '130');
    await app.sees('The low limit must be below the high limit.');
    await app.type('Pulse high limit', '٣٠٠');
    await app.sees('Pulse limits go from 25 to 240.');
    await app.press('Reset Pulse');
    await app.holds('Pulse low limit', '40');
    await app.type('PI low limit', ' 3,5 ');
    await app.press('Raise PI low limit');
    await app.holds('PI low limit', '3.6');
    await app.toggle('SpO2 alarm');
    await app.offersSwitch('SpO2 alarm', false);

    await app.relaunch();
    await app.demo('play', 'manual');
    await app.wait(1000);
    await send(app, { spo2: 85, pi: 3.5 });
    await app.shows('alarm-banner', /^\W*PI 3\.5%,\sbelow your limit of 3\.6$/);
  },
};
