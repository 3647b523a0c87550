import { addDays, getLive, record } from '../flows';

const SAMPLE = { spo2: 96, pi: 3, rrp: null, rrpConfidence: null, pvi: null, pviConfidence: null, signalOk: true };
const DAY_MS = 86_400_000;

/** Each is `{ daysAgo, pr, seconds }`, with any other field of a session. It begins at 23:00 UTC. */
async function addSessions(app, sessions) {
  const midnight = Math.floor((await app.now()) / DAY_MS) * DAY_MS;
  const build = ({ daysAgo, pr = 60, seconds = 63, ...fields }) => ({
    type: 'spot',
    utcOffset: 0,
    startedAt: midnight - daysAgo * DAY_MS + 23 * 3_600_000,
    samples: [0, 1, 2, 3, seconds - 1].map((second) => ({
      ...SAMPLE,
      pr: second > 3 ? (fields.pr60 ?? pr) : pr,
      second,
    })),
    ...fields,
  });
  await app.demo('addSessions', sessions.map(build));
}

const TEST = { daysAgo: 2, type: 'recovery', pr: 160, pr60: 126 };
const days = (from, count, fields) => Array.from({ length: count }, (_, n) => ({ daysAgo: from + n, ...fields }));

export default {
  async 'after Stop, the averages stand beside the usual range once there is one'(app) {
    await getLive(app);
    await addDays(app, [1, 2, 3, 4, 5, 6]);
    await record(app, [6, { rrp: null, pviConf: 'low' }]);
    await app.sees('RRp and PVI never reached high confidence. Your usual range needs 1 more reading.');
    await record(app, [6, { pr: 62, spo2: 95 }]);
    await app.shows('usual-pr', /62\.0 bpmWithin your usual 60\.0 to 64\.0/);
    await app.shows('usual-spo2', /95\.0%Below your usual 96\.0 to 97\.0/);
    await app.shows('usual-pvi', /Your usual range needs 7 more readings/);
    await app.press('View');
    await app.sees(/Within your usual 60\.0 to 64\.0/);
  },

  async 'tags and a note given after Stop show in History, and a tag can be renamed and removed'(app) {
    await getLive(app);
    await record(app, [6]);
    await app.toggle('Caffeine');
    await app.press('New tag');
    await app.type('New tag', '<b>');
    await app.offersSwitch('<b>', true);
    await app.type('Note', 'First line\nSecond line');
    await app.tab('History');
    await app.shows('session-row', /Caffeine · <b>First line$/);

    await app.press('Tag: Any tag');
    await app.choose('<b>');
    await app.press(/First line/);
    await app.press('Edit tags');
    await app.press('Rename <b>');
    await app.type('Tag name', '=1+1');
    await app.offersSwitch('=1+1', true);
    await app.press('Back');
    await app.offers('Tag: Any tag');
    await app.shows('session-row', /Caffeine · =1\+1/);

    await app.press(/First line/);
    await app.press('Edit tags');
    await app.press('Remove =1+1');
    await app.press('Remove');
    await app.press('Back');
    await app.shows('session-row', /CaffeineFirst line$/);
  },

  async 'History has month headings and both dates of a night, and filters until its tab is left'(app) {
    await getLive(app);
    await addSessions(app, [TEST, { daysAgo: 6, seconds: 8 * 3600 }, { daysAgo: 7, tags: ['Stress'] }]);
    await app.tab('History');
    await app.sees('January 2027');
    await app.sees('December 2026');
    await app.sees('Drop 34 bpm · Mon, Jan 4');
    await app.press('Kind: All kinds');
    await app.choose('Long recordings');
    await app.has('session-row', 1);
    await app.shows('session-row', /^Thu, Dec 31 – Fri, Jan 1Long recording/);
    await app.press('Tag: Any tag');
    await app.choose('Stress');
    await app.sees('No sessions match this filter.');
    await app.tab('Live');
    await app.tab('History');
    await app.has('session-row', 3);
  },

  async 'Trends compares a tag, and draws the usual range for one kind alone'(app) {
    await getLive(app);
    await addSessions(app, [...days(2, 5, { pr: 65, tags: ['Poor sleep'] }), ...days(7, 6, { pr: 58 })]);
    await app.tab('Trends');
    await app.choose('PR');
    await app.sees(/^A tag is compared once/);
    await app.choose('30 days');
    await app.shows('tag-comparisons', /Poor sleep: 65 bpm \(5 readings\); without: 58 \(6\)$/);
    await app.has('band', 1);

    await addSessions(app, [{ daysAgo: 20, seconds: 8 * 3600, pr: 50 }]);
    await app.sees(/on 12 of 30 days/);
    await app.has('band', 0);
    await app.press('Kind: All kinds');
    await app.choose('Spot readings');
    await app.sees(/on 11 of 30 days.*usual range for spot readings, 58\.0 to 65\.0/);
    await app.press('Tag: Any tag');
    await app.choose('Poor sleep');
    await app.sees(/on 5 of 30 days/);
  },

  async 'with only recovery tests, Trends says so and lists them'(app) {
    await getLive(app);
    await addSessions(app, [TEST]);
    await app.tab('Trends');
    await app.sees('Only recovery tests in this range');
    await app.choose('Recovery drop');
    await app.shows('recovery-tests', /160.*126.*34/);
    await addDays(app, [1]);
    await app.choose('PR');
    await app.sees(/Recovery tests are left out/);
  },

  async 'under the region flag, Trends and History’s filters name no limit or recovery'(app) {
    await getLive(app, { region: true });
    await addSessions(app, [TEST]);
    await app.tab('Trends');
    await app.sees('No readings in this range');
    await addDays(app, [1]);
    await app.sees(/on 1 of 7 days/);
    await app.doesNotSee(/recovery|limit/i);
    await app.tab('History');
    await app.press('Kind: All kinds');
    await app.sees('Long recordings');
    await app.doesNotSee('Recovery tests');
  },
};
