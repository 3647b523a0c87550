import { addDays, getLive } from '../flows';
import { TWO_TESTS, openStored } from '../nights';

export default {
  async 'every session counts what the usual range still needs from today'(app) {
    await getLive(app);
    await addDays(app, [1, 2, 3]);
    await app.tab('History');
    await app.press(/Jan 5/);
    await app.sees('Your usual range needs 4 more readings.');
    await app.press('Back');
    await app.press(/Jan 3/);
    await app.sees('Your usual range needs 4 more readings.');
  },

  async 'under the region flag an old recovery test is a Workout, with no recovery figure'(app) {
    await getLive(app, { region: true });
    await openStored(app, ...TWO_TESTS);
    await app.sees('Workout');
    await app.has('recovery-drop', 0);
    await app.doesNotSee(/Previous|limit|drop|recovery/i);
  },
};
