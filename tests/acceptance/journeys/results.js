import { addProfile, getLive, record } from '../flows';
import { addStored, mornings, night, openOfKind } from '../resultFlows';

export default {
  async 'a result stands on the usual bands once there are enough readings, with words only for a remark'(app) {
    await getLive(app);
    await addStored(app, mornings(6));
    await record(app, [6, { pr: 62 }]);
    await app.sees('Your usual range begins after this reading.');
    await app.has('band-pr', 0);
    await app.press('Done');

    await record(app, [6, { pr: 65 }]);
    await app.shows('usual-pr', /^Pulse65\.0 bpm[45]\d\.\d[67]\d\.\dUsual$/);
    await app.doesNotSee(/well (above|below)/);
    await app.press('Done');
    await record(app, [6, { pr: 90 }]);
    await app.sees('Pulse is well above your usual.');
    await app.press('View');
    await app.shows('session-headline', /Pulse is well above your usual/);
  },

  async 'a result marks each average that is outside a limit, and none that equals one'(app) {
    await getLive(app);
    await record(app, [6, { spo2: 88, pr: 120, rrp: 26 }]);
    await app.shows('usual-spo2', /^SpO2 ▼ Low88\.0%$/);
    await app.shows('usual-pr', /^Pulse120\.0 bpm$/);
    await app.shows('usual-rrp', /▲ High$/);
  },

  async 'a result is given to someone else right there, and then offers their tags'(app) {
    await getLive(app);
    await addProfile(app, 'Alex');
    await app.press('Switch to Alex');
    await addStored(app, [{ daysAgo: 1, tags: ['Sauna'] }]);
    await app.press('Switch to Sam');
    await app.tab('Live');
    await record(app, [6]);
    await app.doesNotSee('Sauna');
    await app.press('Sam, move to another profile');
    await app.press('Alex');
    await app.shows('session-owner', /Alex/);
    await app.toggle('Sauna');
    await app.offersSwitch('Sauna', true);
    await app.shows('recording-for', /^Sam$/);

    await app.press('View');
    await app.press('Share');
    await app.toggle('Include name');
    await app.shows('share-text', /Name: \W?Alex/);
  },

  async 'tags and a note given to a result are kept, and a tag can be renamed and removed'(app) {
    await getLive(app);
    await record(app, [6]);
    await app.sees(/^Your usual range needs/);
    await app.toggle('Morning');
    await app.offersSwitch('Morning', true);
    await app.doesNotSee('Caffeine');
    await app.press('More tags');
    await app.toggle('Caffeine');
    await app.press('New tag');
    await app.type('New tag', '<b>');
    await app.press('Note');
    await app.type('Note', 'First line\nSecond line');
    await app.tab('History');
    await app.shows('session-row', /Morning.*Caffeine.*<b>.*First line/);

    await app.press(/First line/);
    await app.holds('Note', 'First line\nSecond line');
    await app.offersSwitch('<b>', true);
    await app.press('More tags');
    await app.press('Edit tags');
    await app.press('Rename <b>');
    await app.type('Tag name', '=1+1');
    await app.offersSwitch('=1+1', true);
    await app.press('Remove =1+1');
    await app.press('Remove');
    await app.press('Back');
    await app.doesNotSee(/=1\+1|<b>/);
  },

  async 'a night leads with its time below beside what is usual, and its arrows pass over other kinds'(app) {
    await getLive(app);
    const earlier = [2, 3, 4, 5, 6, 7, 8].map((daysAgo) => night(daysAgo, 2 + (daysAgo % 3), 86 + (daysAgo % 3)));
    await addStored(app, [...earlier, { ...night(1, 9, 82), hour: 2 }, ...mornings(4)]);
    await openOfKind(app, 'Night', '2:00');
    await app.shows('usual-timeBelow', /^Time below 90%3 minUsual 1 min$/);
    await app.shows('usual-timesBelow', /^Times below9Usual 3$/);
    await app.shows('usual-lowest', /^Lowest SpO282%Usual 87%$/);
    await app.has('band-pr', 1);
    await app.press('Previous night');
    await app.shows('session-summary', /Jan 4/);
    await app.shows('usual-lowest', /^Lowest SpO288%$/);
  },

  async 'under the region flag a night leads with its lowest value alone'(app) {
    await getLive(app, { region: true });
    await addStored(app, [night(1, 2, 88)]);
    await openOfKind(app, 'Night');
    await app.shows('session-headline', /^Lowest SpO288%$/);
    await app.doesNotSee(/below|limit/i);
  },

  async 'a guessed Workout shows its pulse limit, and one that the user has called so does not'(app) {
    await getLive(app);
    await addStored(app, [{ daysAgo: 1, hour: 12, seconds: 300, changeAt: () => ({ pr: 150 }) }]);
    await openOfKind(app, 'Workout');
    await app.sees(/5 min above 120/);
    await app.press('Workout, change kind');
    await app.press('Workout');
    await app.doesNotSee(/above 120/);
    await app.press('Workout, change kind');
    await app.press('Reading');
    await app.shows('session-kind', /Reading/);
    await app.sees(/5 min above 120/);
  },

  async 'a session says where it came from, and has one share of good signal'(app) {
    await getLive(app);
    const changeAt = (second) => (second >= 10 && second < 20 ? null : {});
    await addStored(app, [{ daysAgo: 1, seconds: 30, changeAt, source: 'ViHealth' }]);
    await openOfKind(app, 'Reading');
    await app.sees('Imported from ViHealth. Good signal for 66% of the time.');
    await app.has('chart-pvi', 1);
    await app.doesNotSee(/for 100%/);
  },
};
