import { addProfile, getLive, send } from '../flows';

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
    await app.press(/Recording: PR\s130\sabove\s120/);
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
};
