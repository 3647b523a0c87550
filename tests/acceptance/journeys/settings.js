import { onboard } from '../flows';

export default {
  async 'About leads to the privacy policy'(app) {
    await app.launch();
    await onboard(app);
    await app.press('Not now');
    await app.tab('Settings');
    await app.press('Privacy policy');
    await app.sees(/never connects to the internet/);
    await app.sees(/writes each session’s average blood oxygen, pulse and respiration rate/);
  },
};
