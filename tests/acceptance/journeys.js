// More of what users do. Like the checks, these run in Jest and in Chromium.
import { EMPTY_HISTORY, addProfile, getLive, onboard, record, send, stream } from './flows';

const AWKWARD_NAMES = ['=1+1', '<b>', 'O\'Neil, "Sam"', '../x', 'سارة', '👨‍👩‍👧‍👦'.repeat(30)];

export const JOURNEYS = {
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

  async 'a disconnect offers to save, and the session goes on when the sensor returns'(app, expect) {
    await getLive(app, { scenario: 'steady' });
    await app.press('Start Recording');
    await app.wait(6000);
    await app.demo('play', 'disconnect');
    await app.offers('Save');
    await app.press('Discard');
    await app.press('Keep');
    await app.wait(16_000);
    await app.doesNotSee(/The sensor disconnected/);
    await app.press('Stop Recording');
    await app.press('View');
    await app.has('chart-spo2', 1);
    expect((await app.pathOf('line-good')).match(/M/g)).toHaveLength(2);
  },

  async 'a relaunch in mid-recording offers the session, whole'(app) {
    await getLive(app);
    await app.press('Start Recording');
    await stream(app, 12);
    // The test's clock outruns the disk. One read waits for the write under way, and the next for its backlog.
    await app.tab('History');
    await app.sees(EMPTY_HISTORY);
    await app.tab('Trends');
    await app.sees('No SpO2 in this range');
    await app.relaunch();
    await app.sees(/The app closed during a recording/);
    await app.press('Save');
    await app.press('View');
    await app.shows('session-facts', /Samples1[012](?!\d)/);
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

  async 'a session says why it has no PVI average, and how long it was outside a limit'(app) {
    await getLive(app);
    await record(app, [4, { pviConf: 'low' }], [3, { spo2: 87, pviConf: 'low' }]);
    await app.press('View');
    await app.shows('series-pvi', /No average: every value had low confidence/);
    await app.shows('series-spo2', /Time outside: 3 s below 90\./);
    await app.press('Delete');
    await app.press('Delete');
    await app.tab('History');
    await app.sees(EMPTY_HISTORY);
  },

  async 'an invalid recovery test says which window was missing'(app) {
    await getLive(app);
    await app.press('Recovery Test');
    await send(app);
    await app.press('Start');
    await stream(app, 5);
    await app.wait(60_000);
    await app.sees(/no valid pulse between seconds 58 and 62/);
    await app.press('Try again');
    await app.offers('Start');
  },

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

  async 'syncing a second profile asks first, and a changed form asks before it is left'(app) {
    await getLive(app, { health: true });
    await app.tab('Profiles');
    await app.press('Add profile');
    await app.toggle('Sync to Demo Health');
    await app.sees(/two people’s readings will mix/);
    await app.press('Turn on');
    await app.type('Birth year (optional)', '1850');
    await app.press('Save');
    await app.sees('Enter a name.');
    await app.sees(/^Enter a year from/);
    await app.press('Back');
    await app.press('Leave');
    await app.has('profile', 1);
  },

  async 'names and notes stay text, and are shared only when ticked'(app, expect) {
    await getLive(app, { name: AWKWARD_NAMES[2] });
    for (const name of AWKWARD_NAMES) await addProfile(app, name);
    await app.tab('Live');
    await record(app, [5]);
    await app.press('View');
    await app.type('Note', '🇳🇿'.repeat(501));
    await app.sees('A note can have 500 characters. This one has 501.');
    const note = AWKWARD_NAMES.join("'); DROP TABLE sessions; --\n");
    await app.type('Note', note);
    await app.sees('Saved');

    await app.relaunch();
    await app.tab('Profiles');
    for (const name of AWKWARD_NAMES) await app.offers(`Switch to ${name}`);
    await app.tab('History');
    await app.press(/Spot reading/);
    await app.holds('Note', note);
    await app.press('Share');
    await app.toggle('Include name');
    await app.toggle('Include note');
    const { message, file, fileName } = await app.share();
    expect(message).toContain(`Name: ${AWKWARD_NAMES[2]}\n`);
    expect(message).toContain(`Note: ${note}\n`);
    expect(fileName).toMatch(/^oximeter-[\d-]+\.csv$/);
    expect(String(file)).toMatch(/^[\w,.:+\r\n-]+$/);
  },

  async 'generated history fills Trends, and a range shares every sample'(app, expect) {
    await getLive(app);
    await app.press('Demo');
    await app.press('Add three months of history');
    await app.notifies('History added');
    await app.press('Back');
    await app.tab('Trends');
    await app.choose('Recovery drop');
    await app.choose('30 days');
    await app.has('trend-chart', 1);
    await app.press('Share this range');
    const { message, file } = await app.share();
    const rows = String(file).trim().split('\r\n');
    expect(message).toMatch(/\d+ spot readings[^]*\d recovery tests, average drop \d+ bpm/);
    expect(rows[0]).toMatch(/^session_id,session_type,time,/);
    await app.sees(new RegExp(`CSV file of ${rows.length - 1} rows`));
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
    await app.shows('session-row', /PR \/min64\.0/);
  },
};
