import { addDays, getLive, record } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  const reveal = (id) => app.page.getByTestId(id).evaluate((card) => card.scrollIntoView());

  await getLive(app, { health: true });
  await addDays(app, [1, 2]);
  await app.demo('setHealthMode', 'refuse');
  await record(app, [5]);
  await app.press('View');
  await app.sees('Sync to Demo Health failed');
  await app.demo('setHealthMode', 'partial');
  await app.press('Retry');
  await app.sees('Partly synced to Demo Health');
  await reveal('sync-status');
  await inspect('Partly synced');
  await app.demo('setHealthMode', 'fail');
  await app.press(/^Delete/);
  await app.toggle('Remove from Demo Health too');
  await inspect('Delete and remove');
  await app.press('Delete');

  await record(app, [5]);
  await app.tab('Settings');
  await app.press(/^Sync status/);
  await app.sees('Failed');
  await reveal('health-settings');
  await inspect('Health settings');
  await app.press('Send all');
  await inspect('Send all');
}
