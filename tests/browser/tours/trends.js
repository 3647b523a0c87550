import { LONG_NAME, getLive, record } from '../../acceptance/flows';

const LONG_TAG = 'Long run in the highland';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME, health: true });
  await app.tab('Trends');
  await app.sees('No readings in this range');
  await inspect('Trends, empty');

  await app.demo('addHistory');
  await app.demo('setHealthMode', 'refuse');
  await app.tab('Live');
  await record(app, [7, { pviConf: 'low' }]);
  await app.sees('PVI never reached high confidence.');
  await inspect('After Stop');
  await app.toggle('Poor sleep');
  await app.press('New tag');
  await app.type('New tag', LONG_TAG);
  await app.offersSwitch(LONG_TAG, true);
  await app.press('Edit tags');
  await app.press(`Rename ${LONG_TAG}`);
  await app.type('Tag name', 'stress');
  await app.sees(/^There is already a tag/);
  await inspect('Editing tags');
  await app.type('Tag name', 'قهوة');

  await app.tab('History');
  await app.sees('Health sync failed');
  await inspect('History');
  await app.press('Tag: Any tag');
  await inspect('History, choosing a tag');
  await app.choose('Stress');
  await app.sees('No sessions match this filter.');
  await inspect('History, no match');

  await app.tab('Trends');
  await app.choose('PR');
  await app.choose('90 days');
  await app.press('Kind: All kinds');
  await app.choose('Spot readings');
  await app.sees(/^Poor sleep: /);
  await app.tap(app.page.getByTestId('trend-chart'));
  await app.offers('Sessions');
  await inspect('Trends');
  await app.page.getByTestId('tag-comparisons').scrollIntoViewIfNeeded();
  await inspect('Trends, tags');
  await app.choose('Recovery drop');
  await app.has('recovery-tests', 1);
  await inspect('Trends, recovery');
}
