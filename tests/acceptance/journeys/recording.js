import { EMPTY_HISTORY, getLive, stream } from '../flows';

export default {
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

  async 'five minutes with no finger end a recording, and the next finger is not in it'(app) {
    await getLive(app);
    await app.press('Start Recording');
    await stream(app, 6);
    await stream(app, 3, { signalOk: false });
    await app.wait(320_000);
    await stream(app, 3, { spo2: 93 });
    await app.sees(/ended at its last valid reading, because none came for 5 minutes\. Save it for Sam\?/);
    await app.press('Save');
    await app.press('View');
    await app.shows('session-facts', /Samples6(?!\d)/);
  },

  async 'a relaunch in mid-recording offers the session, whole'(app) {
    await getLive(app);
    await app.press('Start Recording');
    await stream(app, 12);
    // The test's clock outruns the disk. One read waits for the write under way, and the next for its backlog.
    await app.tab('History');
    await app.sees(EMPTY_HISTORY);
    await app.tab('Trends');
    await app.sees('No trends yet');
    await app.relaunch();
    await app.sees(/The app closed during a recording/);
    await app.press('Save');
    await app.press('View');
    await app.shows('session-facts', /Samples1[012](?!\d)/);
  },
};
