import { getLive, send } from '../flows';

export default {
  async 'thresholds can be typed, stepped, turned off and reset, and apply at once'(app) {
    await getLive(app);
    await app.press('Thresholds');
    await app.type('PR low limit', '130');
    await app.sees('The low limit must be below the high limit.');
    await app.type('PR high limit', '٣٠٠');
    await app.sees('PR limits go from 25 to 240.');
    await app.press('Reset PR');
    await app.holds('PR low limit', '40');
    await app.type('PI low limit', ' 3,5 ');
    await app.press('Raise PI low limit');
    await app.holds('PI low limit', '3.6');
    await app.toggle('SpO2 alarm');
    await app.offersSwitch('SpO2 alarm', false);

    await app.relaunch();
    await app.demo('play', 'manual');
    await app.wait(1000);
    await send(app, { spo2: 85, pi: 3.5 });
    await app.shows('alarm-banner', /^\W*PI\s3\.5\sbelow\s3\.6$/);
  },
};
