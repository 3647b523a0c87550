import { addDays, getLive } from '../flows';
import { TWO_TESTS, openStored } from '../nights';

export default {
  async 'only the newest session says how many more readings the usual range needs'(app) {
    await getLive(app);
    await addDays(app, [1, 2, 3]);
    await app.tab('History');
    await app.press(/Jan 5/);
    await app.sees('Your usual range needs 5 more readings.');
    await app.press('Back');
    await app.press(/Jan 3/);
    await app.sees('Too few earlier readings for a usual range.');
    await app.doesNotSee(/needs \d more/);
  },

  async 'under the region flag an old recovery test keeps its result, and is compared with nothing'(app) {
    await getLive(app, { region: true });
    await openStored(app, ...TWO_TESTS);
    await app.shows('recovery-drop', /^43$/);
    await app.doesNotSee(/Previous|limit/);
  },
};
