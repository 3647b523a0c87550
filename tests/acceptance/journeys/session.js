import { EMPTY_HISTORY, getLive, record } from '../flows';

export default {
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
};
