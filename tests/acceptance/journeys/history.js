import { getLive } from '../flows';
import { MIXED_HISTORY, addToHistory, searchFor } from '../historyFlows';

async function openHistory(app, options) {
  await getLive(app, options);
  await addToHistory(app, MIXED_HISTORY);
  await app.tab('History');
  await app.sees('Sam, 6 sessions');
}

export default {
  async 'a test’s row has its drop, and a night’s its lowest value and its time below today’s limit'(app) {
    await openHistory(app);
    await app.sees('Drop 34 bpm');
    await app.sees(/Dec 31.*Jan 1/);
    await app.sees(/^Night · .* · 2 h$/);
    await app.sees('Lowest 84% · 2 min below 90%');
    await app.tab('Settings');
    await app.press(/^Thresholds/);
    await app.type('SpO2 low limit', '93');
    await app.press('Back');
    await app.tab('History');
    await app.sees('Lowest 84% · 2 min 30 s below 93%');

    const changeAt = (second) => ({ pr: second < 30 ? 100 : 103 });
    await addToHistory(app, [{ daysAgo: 1, type: 'recovery', seconds: 63, changeAt }]);
    await app.sees('Rose 3 bpm');
  },

  async 'under the region flag a night’s row names no limit, and a test is a workout'(app) {
    await openHistory(app, { region: true });
    await app.relaunch();
    await app.tab('History');
    await app.sees('Lowest 84%');
    await app.doesNotSee(/Drop|below|Recovery/);
  },

  async 'the count follows the filter, which lasts until the tab is left'(app) {
    await openHistory(app);
    await app.press('Kind: All kinds');
    await app.press('Nights');
    await app.sees('Sam, 1 of 6 sessions');
    await app.press('Tag: Any tag');
    await app.press('Stress');
    await app.sees('No sessions match.');
    await app.tab('Live');
    await app.tab('History');
    await app.sees('Sam, 6 sessions');
  },

  async 'a search finds notes and tags, shows the words found, and is still there after Back'(app) {
    await openHistory(app);
    await app.press('Search');
    await searchFor(app, 'ПОДУШ');
    await app.shows('excerpt', /^Новая подушка$/);
    await searchFor(app, 'caf');
    await app.sees('Sam, 2 of 6 sessions');
    await app.press(/…at the CAFÉ first/);
    await app.press('Back');
    await app.holds('Search notes and tags', 'caf');
    await app.press('Close the search');
    await app.sees('Sam, 6 sessions');
  },

  async 'the list jumps to a month, and goes on into those before it'(app) {
    await openHistory(app);
    await app.press('Month: Newest');
    await app.press('Mar 2026');
    await app.sees('April 2024');
    await app.has('session-row', 2);
    await app.press('Month: Up to Mar 2026');
    await app.press('Back to the newest');
    await app.sees('January 2027');
  },
};
