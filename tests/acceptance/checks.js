// The twelve acceptance checks, written once. They run in Jest as iOS and as Android, and in Chromium.
import { parse } from 'csv-parse/sync';
import { EMPTY_HISTORY, addDays, addProfile, getLive, onboard, record, send, stream } from './flows';

const DRAWN = {
  day: { bright: '#2C3E50', dim: '#808D9A', alarm: '#D32B1A' },
  night: { bright: '#FFFFFF', dim: '#77778A', alarm: '#FF6B6B' },
};

export const CHECKS = {
  async '1. Fresh install'(app) {
    await app.launch();
    await app.sees(/for wellness, not for diagnosis/);
    await onboard(app);
    await app.press('Not now');
    await app.tab('Profiles');
    await app.has('profile', 1);
    await app.offers('Sam, active');
    await app.tab('History');
    await app.sees(EMPTY_HISTORY);
  },

  async '2. Bluetooth off'(app) {
    await app.launch();
    await app.demo('play', 'bluetoothOff');
    await onboard(app);
    await app.sees('Turn on Bluetooth');
    await app.wait(2000);
    await app.doesNotSee('Searching…');
    await app.doesNotSee('MightySat Demo');

    await app.demo('play', 'steady');
    await app.wait(1000);
    await app.sees('MightySat Demo');
  },

  async '3. Basic-model stand-in connected'(app) {
    await getLive(app, { model: 'basic', scenario: 'steady' });
    await app.wait(2000);
    for (const key of ['spo2', 'pr', 'pi']) await app.shows(`value-${key}`, /^[\d.]+$/);
    await app.has('card-rrp', 0);
    await app.has('card-pvi', 0);
  },

  async '4. Extended-model stand-in connected'(app) {
    await getLive(app);
    await send(app, { pvi: 40, pviConf: 'low' });
    await app.paints('value-pvi', 'color', DRAWN[app.look].dim);
    await app.offers(/^PVI %, 40, low confidence/);
    await app.shows('card-pvi', /low confidence/);
    await send(app, { pvi: 10 });
    await app.paints('value-pvi', 'color', DRAWN[app.look].bright);

    await record(app, [4, { pvi: 40, pviConf: 'low' }], [3, { pvi: 10 }], [3, { pvi: 13 }]);
    await app.press('View');
    await app.shows('series-pvi', /Min10Average11\.5Max13.*High confidence for 60% of the time/);
    await app.has('line-low', 1);
  },

  async '5. SpO2 low threshold at 90'(app) {
    await getLive(app);
    await send(app, { spo2: 88 });
    await app.paints('card-spo2', 'backgroundColor', DRAWN[app.look].alarm);
    await app.shows('card-spo2', /Low/);
    await app.shows('alarm-banner', /SpO2 88%,\sbelow your limit of 90/);

    await send(app, { spo2: 88, signalOk: false });
    await app.shows('value-spo2', /^--$/);
    await app.paints('card-spo2', 'backgroundColor', null);
    await app.has('alarm-banner', 0);
    await app.sees(/Put your finger all the way in/);
  },

  async '6. Recording in progress'(app) {
    await getLive(app);
    await record(app, [3]);
    await app.sees('Not saved: a recording needs 5 valid readings, and this one had 3.');
    await app.tab('History');
    await app.sees(EMPTY_HISTORY);
  },

  async '7. Recovery test'(app) {
    await getLive(app);
    await app.press('Recovery Test');
    await send(app, { pr: 160 });
    await app.paints('card-pr', 'backgroundColor', null);
    await app.press('Start');
    await stream(app, 5, { pr: 160 });
    await stream(app, 60, { pr: 120 });
    await app.shows('recovery-drop', /^Drop in one minute40 bpm$/);
    await app.press('Back');
    await app.tab('History');
    await app.shows('session-row', /Recovery test.*Drop 40 bpm/);
  },

  async '8. Region flag on'(app) {
    await getLive(app);
    await app.offers('Recovery Test');
    await app.offers('Thresholds');

    await getLive(app, { region: true });
    await app.offers('Parameter Info');
    await app.doesNotSee('Recovery Test');
    await app.doesNotSee('Thresholds');
    await send(app, { spo2: 80 });
    await app.shows('value-spo2', /^80$/);
    await app.paints('value-spo2', 'color', DRAWN[app.look].bright);
    await app.paints('card-spo2', 'backgroundColor', null);
    await app.has('alarm-banner', 0);

    await record(app, [5, { spo2: 80 }]);
    await app.press('View');
    await app.has('chart-spo2', 1);
    await app.has('limit-lines', 0);
    await app.doesNotSee(/Outside your limits/);
    await app.press('Back');
    await app.tab('Trends');
    await app.has('trend-chart', 1);
    await app.has('limit-lines', 0);
    await app.doesNotSee('Recovery drop');
  },

  async '9. Health sync on, write refused'(app) {
    await getLive(app, { health: true });
    await app.demo('setHealthMode', 'refuse');
    await record(app, [6]);
    await app.tab('History');
    await app.sees('Health sync failed');
    await app.press(/Reading · /);
    await app.sees('Sync to Demo Health failed');

    await app.relaunch();
    await app.tab('History');
    await app.press(/Reading · /);
    await app.sees('Synced to Demo Health');
  },

  async '10. Session Detail'(app, expect) {
    await getLive(app);
    await record(app, [5], [2, { signalOk: false }]);
    await app.press('View');
    await app.press('Share');
    const { message, file } = await app.share();

    expect(message).toContain('SpO2: average 97.0%, min 97, max 97');
    expect(message).not.toContain('Sam');
    const rows = parse(file, { columns: true });
    expect(rows.map((row) => row.signal_ok)).toEqual([...Array(5).fill('true'), 'false', 'false']);
    expect(rows[0]).toMatchObject({ spo2_percent: '97', pr_per_min: '64', pi_percent: '3.2', pvi_confidence: 'high' });
    expect(rows[0].time).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/);
  },

  async '11. Two profiles'(app) {
    await getLive(app);
    await record(app, [5, { spo2: 95 }]);
    await addProfile(app, 'Alex');
    await app.press('Switch to Alex');
    await app.tab('Live');
    await record(app, [5, { spo2: 99 }]);
    await app.tab('History');
    await app.shows('session-row', /99\.0/);

    await app.tab('Profiles');
    await app.press('Delete Alex');
    await app.sees(/its 1 session will be gone.*stays there/);
    await app.press('Delete');
    await app.has('profile', 1);
    await app.tab('History');
    await app.sees('Sam, 1 session');
    await app.shows('session-row', /95\.0/);

    await app.tab('Profiles');
    await app.press('Delete Sam');
    await app.notifies('The last profile cannot be deleted.');
    await app.has('profile', 1);
  },

  async '12. Trends, 7 days, one day missing'(app, expect) {
    await getLive(app);
    await addDays(app, [0, 1, 2, 4, 5, 6, 7]);
    await app.tab('Trends');
    await app.has('trend-chart', 1);
    const runs = (await app.pathOf('line-good'))
      .split('M')
      .slice(1)
      .map((run) => run.split('L').map((point) => point.split(' ').map(Number)));

    expect(runs.map((run) => run.length)).toEqual([3, 3]);
    expect(new Set(runs.flat().map(([, y]) => y)).size).toBe(1);
    const dayWidth = runs[0][1][0] - runs[0][0][0];
    expect(runs[1][0][0] - runs[0][2][0]).toBeCloseTo(2 * dayWidth, 0);
  },
};

/** These assert colours, so they run by night too. */
export const COLOUR_CHECKS = Object.keys(CHECKS).filter((name) => /^[458]\./.test(name));
