import { addDays, addProfile, getLive, pick } from '../flows';

const SAMPLE = { pi: 3, rrp: null, rrpConfidence: null, pvi: null, pviConfidence: null, signalOk: true };
const DAY_MS = 86_400_000;

/** Each is `{ daysAgo, pr, seconds }`, with any other field of a session. It begins at 01:00 UTC, and ends on `last`. */
async function addSessions(app, sessions) {
  const midnight = Math.floor((await app.now()) / DAY_MS) * DAY_MS;
  const build = ({ daysAgo, pr = 60, seconds = 63, last, ...fields }) => ({
    type: 'spot',
    utcOffset: 0,
    startedAt: midnight - daysAgo * DAY_MS + 3_600_000,
    samples: [0, 1, 2, 3, seconds - 1].map((second) => ({ ...SAMPLE, spo2: 96, pr, second, ...(second > 3 && last) })),
    ...fields,
  });
  await app.demo('addSessions', sessions.map(build));
}

const TEST = { daysAgo: 2, type: 'recovery', pr: 160, last: { pr: 163 } };
const NIGHT = { daysAgo: 1, seconds: 7200, pr: 50, last: { spo2: 86 } };
const days = (count, fieldsOf) => Array.from({ length: count }, (_, daysAgo) => ({ daysAgo, ...fieldsOf(daysAgo) }));

export default {
  async 'Trends shows one kind at a time, with its findings, and steps from range to range'(app) {
    await getLive(app);
    const morning = (daysAgo) => (daysAgo % 2 ? { pr: 66, tags: ['Poor sleep'] } : { tags: daysAgo ? [] : ['Stress'] });
    await addSessions(app, [...days(14, morning), NIGHT, TEST]);
    await app.tab('Trends');
    await app.shows('findings', /Too few occasions to compare: .?Poor sleep.? and .?Stress/);
    await pick(app, 'Measure', 'Pulse');
    await app.shows('trend-figure', /62\.6 bpm63\.4 in the 7 days before/);
    await app.press('Earlier range');
    await app.shows('trend-figure', /63\.4 bpm/);
    await app.choose('30 days');
    await app.shows(
      'findings',
      /pulse is about 6 bpm higher \(likely 5 to 7\)7 readings on 7 occasionsToo few occasions to compare: .?Stress/,
    );
    await pick(app, 'Tag', 'Poor sleep');
    await app.shows('trend-figure', /With .?Poor sleep.?66\.0 bpm7 readingsWithout60\.0 bpm7 readings$/);
    await pick(app, 'Tag', 'Any tag');

    await pick(app, 'Kind', 'Nights');
    await app.shows('trend-figure', /50\.0 bpm/);
    await app.shows('trend-view', /Average SpO294\.0%Lowest SpO286%Time below 90%1 s a night/);
    await app.has('findings', 0);
    await pick(app, 'Kind', 'Recovery tests');
    await app.shows('trend-figure', /pulse rose 3 bpm/);
    await app.shows('recovery-tests', /160.*163.*rose 3/);
  },

  async 'each profile finds Trends on their last kind, measure and length of range, ending today'(app) {
    await getLive(app);
    await addSessions(app, [...days(2, () => ({})), { ...NIGHT, tags: ['Sauna'] }]);
    await app.tab('Trends');
    await pick(app, 'Kind', 'Nights');
    await pick(app, 'Measure', 'Times below 90%');
    await app.choose('90 days');
    await pick(app, 'Tag', 'Sauna');
    await app.offers('Tag: Sauna');
    await app.press('Earlier range');
    await app.sees('No nights in this range');

    await addProfile(app, 'Bo');
    await app.press('Switch to Bo');
    await addDays(app, [0]);
    await app.tab('Trends');
    for (const name of ['Kind: Readings', /^Measure: Blood oxygen/, 'Tag: Any tag', /Dec 31, 2026/])
      await app.offers(name);

    await app.tab('Profiles');
    await app.press('Switch to Sam');
    await app.sees('Readings go to the active profile');
    await app.relaunch();
    await app.tab('Trends');
    for (const name of ['Kind: Nights', /^Measure: Times below/, 'Tag: Any tag', /Oct 9, 2026/]) await app.offers(name);
  },

  async 'under the region flag, Trends names no limit or recovery'(app) {
    await getLive(app, { region: true });
    await addSessions(app, [TEST, NIGHT, { ...NIGHT, daysAgo: 2 }]);
    await app.relaunch();
    await app.tab('Trends');
    await app.sees('Lowest SpO2');
    await app.has('limit-lines', 0);
    for (const [name, close] of [
      [/^Kind: /, 'Cancel'],
      [/^Measure: /, 'Cancel'],
      ['About this chart', 'Close'],
    ]) {
      await app.press(name);
      await app.offers(close);
      await app.doesNotSee(/recovery|limit|below|alarm/i);
      await app.press(close);
    }
  },
};
