// Steps that many checks share. `app` is a driver: phoneApp.js in Jest, or ../browser/browserApp.js in Chromium.

export const FRAME = { spo2: 97, pr: 64, pi: 3.2, rrp: 15, pvi: 12, pviConf: 'high', signalOk: true, pleth: [] };
export const EMPTY_HISTORY = 'No readings yet — put on your sensor and tap Record.';
export const LONG_NAME = 'Maria de los Angeles Fernandez';
const SENSOR_NAMES = { basic: /PC-60F Demo/, extended: /MightySat Demo/ };

/** Ends on Device Pairing. */
export async function onboard(app, { name = 'Sam', health = false } = {}) {
  await app.press('Get started');
  if (health) await app.press(/^Allow (Demo Health|Apple Health|Health Connect)/);
  await app.press(health ? 'Continue' : 'Skip for now');
  await app.type('Name', name);
  await app.press('Create profile');
  await app.sees('Device Pairing');
}

/** From a fresh install to Live, with a stand-in sensor that sends only the frames that it is given. */
export async function getLive(app, { model = 'extended', scenario = 'manual', region, ...profile } = {}) {
  await app.launch({ region });
  await app.demo('play', scenario);
  await onboard(app, profile);
  await app.wait(1000);
  await app.press(SENSOR_NAMES[model]);
  await app.wait(500);
  await app.sees(/^Connected: /);
}

export const send = (app, change) => app.demo('send', { ...FRAME, ...change });

export async function stream(app, seconds, change) {
  for (let second = 0; second < seconds; second++) {
    await send(app, change);
    await app.wait(1000);
  }
}

/** Each stretch is `[seconds, change]`. */
export async function record(app, ...stretches) {
  await app.wait(600);
  await app.press(/^(Start Recording|Record)$/);
  for (const [seconds, change] of stretches) await stream(app, seconds, change);
  await app.press(/^Stop( Recording)?$/);
}

export async function addProfile(app, name) {
  await app.tab('Profiles');
  await app.press('Add profile');
  await app.type('Name', name);
  await app.press('Save');
  await app.sees('Readings go to the active profile');
}

/** Stored sessions of ten seconds at noon, for the given numbers of days ago. */
export async function addDays(app, daysAgo) {
  const sample = {
    spo2: 96,
    pr: 60,
    pi: 3,
    rrp: null,
    rrpConfidence: null,
    pvi: null,
    pviConfidence: null,
    signalOk: true,
  };
  const now = await app.now();
  const sessions = daysAgo.map((days) => {
    const noon = new Date(now);
    noon.setDate(noon.getDate() - days);
    noon.setHours(12);
    const samples = Array.from({ length: 10 }, (_, second) => ({ ...sample, second }));
    return { type: 'spot', startedAt: noon.getTime(), utcOffset: -noon.getTimezoneOffset(), samples };
  });
  await app.demo('addSessions', sessions);
}

/** Opens the chip for Trends' Kind, Measure or Tag, and takes one of its options. */
export async function pick(app, title, option) {
  await app.press(new RegExp(`^${title}: `));
  await app.press(option);
}
