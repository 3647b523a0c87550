// Backing up and restoring, for both drivers. Each has its own way to keep a file and to pick one.
import { addDays, addProfile, onboard } from './flows';

export const NOTE = 'Woke at 3; سلام';

/** Sam, with a tagged session that has a note, and a second profile with two. */
export async function setUpHousehold(app, second = 'Jo') {
  await app.launch();
  await onboard(app);
  await app.relaunch();
  const sample = {
    spo2: 95,
    pr: 71,
    pi: 2.5,
    rrp: 14,
    rrpConfidence: 'low',
    pvi: null,
    pviConfidence: null,
    signalOk: true,
  };
  const samples = Array.from({ length: 1900 }, (_, at) => ({ ...sample, second: at, spo2: 90 + (at % 9) }));
  const startedAt = (await app.now()) - 40 * 86_400_000;
  await app.demo('addSessions', [{ type: 'spot', startedAt, utcOffset: 0, samples, tags: ['Sauna'], note: NOTE }]);
  await addProfile(app, second);
  await app.press(new RegExp(`^(Switch to )?${second}`));
  await addDays(app, [45, 3]);
}

/** From Onboarding's first step, once the file is picked, to Sam's History. */
export async function restoreInOnboarding(app) {
  await app.sees('Add 2 profiles and 3 sessions?');
  await app.press('Restore');
  await app.sees('Added 2 profiles and 3 sessions');
  await app.sees(/Sync is off for Sam and Jo\./);
  await app.press('Continue');
  await app.press('Skip for now');
  await app.sees('Whose readings come next?');
  await app.press(/^(Switch to )?Sam/);
  await app.sees('Device Pairing');
  await app.relaunch();
  await app.tab('History');
  await app.sees('Sam, 1 session');
}
