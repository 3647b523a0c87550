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
    await app.shows('series-spo2', /Outside your limits: 3 s below 90\./);
    await app.press('Delete');
    await app.press('Delete');
    await app.tab('History');
    await app.sees(EMPTY_HISTORY);
  },

  async 'a night lists its stretches, and leads to the worst with every value there'(app) {
    await getLive(app);
    await openStored(app, NIGHT);
    await app.shows('session-summary', /Jan 4 – Jan 5, 2027.*10:50.PM – 12:10.AM, 1 h 20 min.*Good signal for 95%/);
    await app.shows('series-spo2', /Outside your limits: 2 min below 90\./);
    await app.has('stretch', 5);
    await app.press('Show more (1 left)');
    await app.has('stretch', 6);

    await app.choose('Worst first');
    await app.sees(/^11:30:00.PM – 11:30:20.PM$/);
    await app.press(/20 s, down to 81%/);
    await app.shows('chart-span', /^2 min$/);
    await app.shows('readout-spo2', /81%11:30:10.PM/);
    await app.shows('readout-pr', /77 bpm11:30:10.PM/);
    await app.shows('readout-rrp', /15 br\/min.*high confidence/);
    await app.shows('readout-pvi', /20%.*low confidence/);
    await app.has('cursor', 5);

    await app.press('Next stretch');
    await app.shows('stretch-stepper', /Stretch 2 of 6/);
    await app.shows('readout-spo2', /88%11:00:00.PM/);
    await app.press('Whole session');
    await app.shows('chart-span', /^1 h 20 min$/);
  },

  async 'under the region flag a night has no stretches, and still has its cursor and zoom'(app) {
    await getLive(app, { region: true });
    await openStored(app, NIGHT);
    await app.press(/^Min 81/);
    await app.shows('readout-spo2', /81%11:30:10.PM/);
    await app.press('Zoom in');
    await app.shows('chart-span', /^2 min$/);
    for (const id of ['stretches', 'limit-lines', 'line-outside']) await app.has(id, 0);
    await app.doesNotSee(/limit|outside/i);
  },

  async 'a recovery test shows its pulse over the previous test’s, with no limit for pulse or breathing'(app, expect) {
    await getLive(app);
    await openStored(app, ...TWO_TESTS);
    await app.shows('recovery-curve', /Grey line: the test of Jan 4, 2027/);
    await app.has('line-earlier', 1);
    expect((await app.pathOf('spans')).match(/M/g)).toHaveLength(2);
    await app.has('chart-pr', 1);
    await app.sees('Nothing went outside your current limits.');
    await app.doesNotSee(/above (120|25)/);
    await app.has('limit-lines', 3);
  },
};
