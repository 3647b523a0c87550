import { getLive, send, stream } from '../flows';

export default {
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
};
