import { EMPTY_HISTORY, LONG_NAME, getLive } from '../../acceptance/flows';
import { MIXED_HISTORY, addToHistory, searchFor } from '../../acceptance/historyFlows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await app.tab('History');
  await app.sees(EMPTY_HISTORY);
  await inspect('History, empty');
  await addToHistory(app, MIXED_HISTORY);
  await app.sees(/6 sessions$/);
  await inspect('History');
  await app.press('Month: Newest');
  await app.offers('Mar 2026');
  await inspect('History, months');
  await app.press('Jan 2027');
  await app.press('Kind: All kinds');
  await inspect('History, kinds');
  await app.press('Readings');
  await app.press('Search');
  await searchFor(app, 'caf');
  await app.sees(/2 of 6 sessions$/);
  await inspect('History, searched');
}
