import { LONG_NAME, addDays, getLive, pick } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await app.tab('Trends');
  await app.sees('No trends yet');
  await inspect('Trends, empty');
  await addDays(app, [0]);
  await app.has('trend-chart', 1);
  await inspect('Trends, one session');

  await app.demo('addHistory');
  await app.has('findings', 1);
  await pick(app, 'Measure', 'Pulse');
  await app.choose('90 days');
  await app.sees(/Poor sleep.*, pulse is about/);
  await inspect('Trends');
  await app.press('About this chart');
  await inspect('Trends, legend');
  await app.press('Close');
  await app.press(/^Dates: /);
  await inspect('Trends, dates');
  await app.press('Cancel');

  await pick(app, 'Kind', 'Nights');
  await pick(app, 'Measure', 'Time below 90%');
  await app.choose('30 days');
  await app.sees(/Too few occasions to compare: .?New pillow/);
  await inspect('Trends, nights');
  await app.tap(app.page.getByTestId('trend-chart'));
  await app.offers('Show the whole range');
  await inspect('Trends, one night');
  await app.page.getByTestId('findings').scrollIntoViewIfNeeded();
  await inspect('Trends, findings');
  await pick(app, 'Tag', 'New pillow');
  await app.sees('Without');
  await inspect('Trends, with a tag');
  await pick(app, 'Tag', 'Stress');
  await app.sees('No nights in this range');
  await inspect('Trends, no match');
  await pick(app, 'Tag', 'Any tag');
  await app.press('Earlier range');
  await app.offers('Show the latest');
  await inspect('Trends, an empty range');

  await pick(app, 'Kind', 'Recovery tests');
  await app.choose('All');
  await app.has('recovery-tests', 1);
  await inspect('Trends, recovery');

  await app.tab('History');
  await app.press('Search');
  await app.type('Search notes and tags', 'got up');
  await app.sees(/ 1 of \d+ sessions$/);
  await app.press(/got up for an hour/);
  await app.sees(/^The whole night: .*, in 2 parts$/);
  await app.has('band-spo2', 1);
  await inspect('Night, one of two parts');
}
