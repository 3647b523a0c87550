import { EMPTY_HISTORY, getLive, send, stream } from '../flows';
import { addTests, startTest } from '../recoveryFlows';

export default {
  async 'an invalid recovery test says which window was missing'(app) {
    await getLive(app);
    await startTest(app);
    await app.wait(60_000);
    await app.sees(/no valid pulse between seconds 58 and 62/);
    await app.press('Try again');
    await app.offers('Start');
  },

  async 'one tap saves a workout and starts its recovery test'(app) {
    await getLive(app);
    await app.press('Start Recording');
    await app.press('Recovery Test');
    await stream(app, 6, { pr: 160 });
    await send(app, { pr: 160 });
    await app.sees('Start also stops and saves your recording.');
    await app.doesNotSee(/your limit/);
    await app.press('Start');
    await app.sees(/^Recording saved: /);
    await app.has('toast', 0);
    await app.sees('seconds until your pulse is taken again');
    await app.has('recording-bar', 0);
  },

  async 'a test that is cancelled after it would have ended is not saved, and the screen says so'(app) {
    await getLive(app);
    await startTest(app);
    await stream(app, 51, { pr: 120 });
    await app.press('Cancel');
    await stream(app, 12, { pr: 120 });
    await app.press('Cancel test');
    await app.sees(/^Recovery test cancelled/);
    await app.press('Back');
    await app.tab('History');
    await app.sees(EMPTY_HISTORY);
  },

  async 'leaving a test asks first, and Live says that it was cancelled'(app) {
    await getLive(app);
    await startTest(app);
    await app.press('Back');
    await app.press('Cancel test');
    await app.offers('Start Recording');
    await app.sees(/^Recovery test cancelled/);
  },

  async 'a test shows an SpO2 alarm, and none for the pulse'(app) {
    await getLive(app);
    await startTest(app);
    await app.sees('seconds until your pulse is taken again');
    await send(app, { pr: 160, rrp: 40, spo2: 82 });
    await app.shows('alarm-banner', /^\W*SpO2 82%,\sbelow your limit of 90$/);
    await app.shows('card-spo2', /82.*Low/);
  },

  async 'a running test leads back to its screen, which says to turn Bluetooth on'(app) {
    await getLive(app);
    await startTest(app);
    await app.has('recording-bar', 0);
    await app.press('Demo');
    await app.demo('play', 'bluetoothOff');
    await app.press(/Recovery test running/);
    await app.sees('Turn on Bluetooth. The test keeps running.');
    await app.offers('Cancel');
  },

  async 'a test that a restart cut off gets a notice'(app) {
    await getLive(app);
    await startTest(app);
    // The test's clock outruns the disk. A later write waits for those of the running test.
    await addTests(app, [[150, 120]]);
    await app.relaunch();
    await app.sees(/^The app closed during a recovery test/);
  },

  async 'a result stands beside earlier tests, and a pulse that rose is said to have risen'(app) {
    await getLive(app);
    await addTests(app, [
      [170, 120],
      [150, 130],
    ]);
    await startTest(app, 100);
    await stream(app, 60, { pr: 104 });
    await app.shows('recovery-drop', /^In one minute your pulse rose4 bpm$/);
    await app.doesNotSee('New best');
    await app.shows('test-table', /Previous.*15013020Earlier best.*17012050Averageof the last 216012535$/);
    await app.press('Back');
    await app.doesNotSee(/^Recovery test saved/);
  },

  async 'Start says why it must wait, and a second test is a new best beside one row, with its curve'(app) {
    await getLive(app);
    await addTests(app, [[150, 130]]);
    await app.press('Recovery Test');
    await send(app, { pr: null });
    await app.sees(/^Start needs a pulse/);
    await send(app, { pr: 160 });
    await app.doesNotSee(/^Start needs a pulse/);
    await app.press('Start');
    await stream(app, 5, { pr: 160 });
    await stream(app, 60, { pr: 120 });
    await app.sees('New best');
    await app.has('chart-pr', 1);
    await app.shows('test-table', /DropPrevious, the best until now.*Jan 5, 2027\W?15013020$/);
  },

  async 'Trends lists tests ten at a time, and each leads to its session'(app) {
    await getLive(app);
    await addTests(
      app,
      Array.from({ length: 12 }, (_, place) => [150 + place, 120]),
    );
    await app.tab('Trends');
    await app.choose('All');
    await app.shows('test-table', /16112041.*15212032\W*$/);
    await app.press('Older');
    await app.shows('test-table', /15112031.*15012030\W*$/);
    await app.press(/peak 150, at 60 s 120, drop 30$/);
    await app.sees('There is no earlier test to compare it with.');
  },
};
