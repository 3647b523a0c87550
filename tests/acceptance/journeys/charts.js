import { EMPTY_HISTORY, getLive, record } from '../flows';
import { TWO_TESTS, openStored, samplesOf } from '../nights';

const within = (second, from, length) => second >= from && second < from + length;

/** 80 minutes, with six dips of which the fourth is the deepest, and four minutes with no sample. */
const NIGHT = {
  samples: samplesOf(4800, (second) => {
    if (within(second, 4000, 240)) return null;
    if (second === 2410) return { spo2: 81, pr: 77, pvi: 20, pviConf: 'low' };
    return second < 4000 && second >= 600 && second % 600 < 20 ? { spo2: 88 } : {};
  }),
};

export default {
  async 'a session says why it has no PVI average, and how long it was outside a limit'(app) {
    await getLive(app);
    await record(app, [4, { pviConf: 'low' }], [3, { spo2: 87, pviConf: 'low' }]);
    await app.press('View');
    await app.shows('series-pvi', /No average: every value had low confidence/);
    await app.shows('series-spo2', /3 s below 90\./);
    await app.press('Delete');
    await app.press('Delete');
    await app.tab('History');
    await app.sees(EMPTY_HISTORY);
  },

  async 'a night lists its stretches, and leads to the worst with every value there'(app) {
    await getLive(app);
    await openStored(app, NIGHT);
    await app.sees(/Good signal for 95% of the time/);
    await app.shows('series-pvi', /High confidence for 94% of the time/);
    await app.has('stretch', 5);
    await app.press('Show more (1 left)');
    await app.has('stretch', 6);

    await app.choose('Worst first');
    await app.sees(/^11:30:00.PM – 11:30:20.PM$/);
    await app.press(/20 s, down to 81%/);
    await app.shows('chart-span', /^2 min$/);
    await app.shows('readout-spo2', /11:30:10.PM81%/);
    // The other charts follow once all is still.
    await app.wait(200);
    await app.shows('readout-pr', /11:30:10.PM77 bpm/);
    await app.shows('readout-rrp', /15 br\/min$/);
    await app.shows('readout-pvi', /20%.*low confidence/);
    await app.has('cursor', 5);

    await app.press('Next stretch');
    await app.shows('stretch-stepper', /Stretch 2 of 6/);
    await app.shows('readout-spo2', /11:00:00.PM88%/);
    await app.press(/show the whole session/);
    await app.shows('chart-span', /^1 h 20 min$/);

    await app.press(/^Max 77/);
    await app.shows('readout-pr', /11:30:10.PM77 bpm/);
    await app.has('stretch-stepper', 0);
  },

  async 'a stretch that came back inside gives both of its lengths, and the worst high one comes first'(app) {
    const pulses = { 3: 125, 4: 125, 14: 126, 15: 125, 40: 150 };
    await getLive(app);
    await openStored(app, { samples: samplesOf(1900, (second) => ({ pr: pulses[second] ?? 64 })) });
    await app.shows('series-pr', /5 s above 120\./);
    await app.shows('stretches', /4 s out of 13 s, up to 126 bpm10:50:03.PM – 10:50:16.PM.*1 s, up to 150/);
    await app.choose('Worst first');
    await app.shows('stretches', /up to 150.*up to 126/);
  },

  async 'a trim cuts the seconds in which the sensor came off, and can be undone'(app) {
    await getLive(app);
    await openStored(app, { samples: samplesOf(2400, (second) => ({ spo2: second >= 2397 ? 71 : 95 })) });
    await app.press('Trim');
    await app.shows('trim-outcome', /^Keeps all 40 min\. Lowest SpO2: 71%\.$/);
    for (let press = 0; press < 3; press++) await app.press('A second earlier');
    await app.shows('trim-moment', /11:29:56.PM/);
    await app.choose('Start');
    await app.press('A second later');
    await app.shows('trim-outcome', /^Cuts 4 s and keeps 39 min 56 s\. Lowest SpO2: 95%, instead of 71%\.$/);
    await app.press('Save trim');
    await app.sees(/^Trimmed by 4 s/);
    await app.shows('series-spo2', /Min95/);
    await app.shows('chart-span', /^39 min 56 s$/);
    await app.has('stretches', 0);

    await app.press('Trim');
    await app.shows('trim-moment', /11:29:56.PM/);
    await app.press('Undo trim');
    await app.shows('series-spo2', /Min71/);
    await app.doesNotSee(/Trimmed/);
  },

  async 'a trim that is opened at the lowest value shows it and the nearer end'(app) {
    await getLive(app);
    await openStored(app, { samples: samplesOf(2400, (second) => ({ spo2: second === 1500 ? 71 : 95 })) });
    await app.press(/^Min 71/);
    await app.press('Trim');
    await app.shows('trim-moment', /11:29:59.PM/);
    await app.shows('readout-spo2', /11:29:59.PM95%/);
    await app.has('dots-outside', 1);
  },

  async 'a trim keeps five good seconds, and its ends in order'(app) {
    await getLive(app);
    await record(app, [6]);
    await app.press('View');
    await app.press('Trim');
    for (let press = 0; press < 2; press++) await app.press('A second earlier');
    await app.sees('Keep at least 5 seconds with a good signal.');
    await app.choose('Start');
    for (let press = 0; press < 4; press++) await app.press('A second later');
    await app.sees('The start must come before the end.');
    for (let press = 0; press < 4; press++) await app.press('A second earlier');
    await app.choose('End');
    await app.press('A second later');
    await app.press('Save trim');
    await app.sees(/^Trimmed by 1 s/);
  },

  async 'under the region flag a night has no stretches, and still has its cursor and zoom'(app) {
    await getLive(app, { region: true });
    await openStored(app, NIGHT);
    await app.press(/^Min 81/);
    await app.shows('readout-spo2', /11:30:10.PM81%/);
    await app.press('Zoom in');
    await app.shows('chart-span', /^2 min$/);
    for (const id of ['stretches', 'limit-lines', 'line-outside', 'dots-outside']) await app.has(id, 0);
    await app.doesNotSee(/limit|outside/i);
  },

  async 'a recovery test shows its pulse over the previous test’s, with no limit for pulse or breathing'(app, expect) {
    await getLive(app);
    await openStored(app, ...TWO_TESTS);
    await app.shows('recovery-curve', /Grey line: the test of Jan 4, 2027/);
    await app.has('line-earlier', 1);
    expect((await app.pathOf('spans')).match(/M/g)).toHaveLength(2);
    await app.has('chart-pr', 1);
    await app.has('stretches', 0);
    await app.doesNotSee('Trim');
    await app.doesNotSee(/above (120|25)/);
    await app.has('limit-lines', 3);
  },
};
