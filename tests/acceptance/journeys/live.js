import { addProfile, getLive, record, send, stream } from '../flows';

export default {
  async 'a value goes after three seconds, and the RRp and PVI cards stay across a launch'(app) {
    await getLive(app);
    await app.has('card-pvi', 0);
    await send(app, { spo2: 88 });
    await app.has('alarm-banner', 1);
    await app.wait(3100);
    await app.shows('value-spo2', /^--$/);
    await app.has('alarm-banner', 0);

    await app.relaunch();
    await app.has('card-pvi', 1);
    await app.wait(1500);
    await app.sees('Connected: MightySat Demo');
  },

  async 'a recording and its alarm show on other tabs, and lock the profile'(app) {
    await getLive(app);
    await addProfile(app, 'Alex');
    await app.tab('Live');
    await app.press('Start Recording');
    await app.tab('Profiles');
    await app.press('Switch to Alex');
    await app.notifies('Stop the recording before you switch profile.');
    await send(app, { pr: 130 });
    await app.press(/Recording: Pulse 130 bpm, above your limit of 120/);
    await app.sees('Recording for Sam');
    await app.press('Discard');
    await app.press('Discard');
    await app.sees('Recording discarded.');
  },

  async 'a low PVI leads to the guidance, where it can be seen to turn bright'(app) {
    await getLive(app);
    await send(app, { pviConf: 'low' });
    await app.press(/^PVI/);
    await app.sees('Keep still, and do not talk.');
    await app.sees(/for wellness, not for diagnosis/);
    await app.sees('Not steady yet');
    await send(app, { pvi: 0 });
    await app.sees('High confidence');
    await app.shows('value-pvi', /^0$/);
  },

  async 'PVI offers to be steadied only while a finger is in'(app) {
    await getLive(app);
    await send(app, { pviConf: 'low' });
    await app.shows('card-pvi', /Steady it/);
    await send(app, { pvi: null });
    await app.shows('card-pvi', /Steady it/);
    await send(app, { signalOk: false });
    await app.doesNotSee(/Steady it/);
    await app.wait(3100);
    await app.doesNotSee(/Steady it/);
  },

  async 'a dimmed recording shows faint values and alarms, and a tap ends the dimming'(app) {
    await getLive(app);
    await app.press('Start Recording');
    await app.press('Dim the screen');
    await stream(app, 5);
    await app.paints('dimmed', 'backgroundColor', '#000000');
    await app.paints('value-spo2', 'color', '#767676');
    await app.doesNotSee('Stop Recording');
    await send(app, { spo2: 85 });
    await app.shows('alarm-banner', /SpO2 85%,\sbelow your limit of 90$/);
    await app.press('Brighten the screen');
    await app.has('dimmed', 0);
    await app.press('Stop Recording');
    await send(app);
    await app.sees(/^Saved: /);
  },

  async 'the dimming outlasts a disconnect and the end of the recording'(app) {
    await getLive(app);
    await app.press('Start Recording');
    await stream(app, 5);
    await app.press('Dim the screen');
    await app.demo('play', 'emptyScan');
    await app.sees(/^Sensor disconnected/);
    await app.has('dimmed', 1);
    await app.wait(6 * 60_000);
    await app.sees('A recording is waiting to be saved');
    await app.has('dimmed', 1);
    await app.has('elapsed', 0);
    await app.press('Brighten the screen');
    await app.offers('Save');
  },

  async 'the result takes the place of the live values, shows an alarm, and needs no answer'(app) {
    await getLive(app);
    await record(app, [5]);
    await app.has('session-result', 1);
    await app.has('card-spo2', 0);
    await send(app, { spo2: 85 });
    await app.has('alarm-banner', 1);
    await record(app, [6, { spo2: 93 }]);
    await app.shows('session-result', /93\.0/);
    await app.press('Done');
    await app.has('card-spo2', 1);
  },

  async 'a timed reading takes one tap, waits for a finger, counts down and shows its result'(app) {
    await getLive(app);
    await app.press('Timed Reading');
    await stream(app, 2, { signalOk: false });
    await app.shows('countdown', /^Waiting/);
    await stream(app, 20);
    await app.shows('countdown', /^(3\d|4[01])$/);
    await stream(app, 44);
    await app.sees(/^Saved: 1 min/);
    await app.shows('session-result', /Sam.*Reading.*97\.0.*64\.0/);
  },

  async 'a timed reading that ends behind another tab says so there'(app) {
    await getLive(app);
    await app.press('Timed Reading');
    await app.tab('Profiles');
    await stream(app, 7);
    await app.wait(25_000);
    await app.notifies('Recording saved: 7 s. Cut short. The sensor stopped sending.');
    await app.tab('Live');
    await send(app, { spo2: 85 });
    await app.shows('session-result', /Cut short\. The sensor stopped sending/);
  },

  async 'a timed reading says that it waits for PVI, and after Finish that it did not settle'(app) {
    await getLive(app);
    await app.demo('play', 'settling');
    await app.press('Timed Reading');
    await app.wait(65_000);
    await app.sees(/still and silent, and breathe steadily/);
    await app.shows('countdown', /^1\d\d$/);
    await app.press('Finish');
    await app.sees('PVI did not settle.');
  },

  async 'a result has its date and time, and once it is ten minutes old gives way on coming back'(app) {
    await getLive(app, { model: 'basic' });
    await record(app, [5, { rrp: null, pvi: null }]);
    await app.shows('result-when', /Jan 6, 2027\W+12:0\d\sPM/);
    await app.doesNotSee(/did not settle/);
    for (const isShown of [1, 0]) {
      await app.wait(301_000);
      await app.has('session-result', 1);
      await app.tab('Profiles');
      await app.tab('Live');
      await app.has('session-result', isShown);
    }
    await app.has('card-spo2', 1);
  },

  async 'with Bluetooth off in a recording, the dock names it and leads to turning it on'(app) {
    await getLive(app);
    await app.press('Start Recording');
    await stream(app, 5);
    await app.demo('play', 'bluetoothOff');
    await app.sees(/^Bluetooth is off/);
    await app.has('connection', 1);
    await app.press('Turn on Bluetooth');
    await app.sees('Device Pairing');
  },

  async 'an offer names the profile that recorded it'(app) {
    await getLive(app, { name: 'Alex' });
    await app.press('Start Recording');
    await stream(app, 5);
    await app.demo('play', 'emptyScan');
    await app.sees(/Save for Alex now/);
    await app.wait(6 * 60_000);
    await app.shows('recording-for', /^Alex$/);
  },
};
