import { toReading } from '../../../rules/samples/readings';
import { FRAME, addDays, addProfile, getLive, record } from '../flows';

const AWKWARD_NAMES = ['=1+1', '<b>', 'O\'Neil, "Sam"', '../x', 'سارة', '👨‍👩‍👧‍👦'.repeat(30)];

async function workoutNow(app) {
  const samples = Array.from({ length: 10 }, (_, second) => ({ ...toReading({ ...FRAME, pr: 150 }), second }));
  return { type: 'spot', chosenKind: 'workout', startedAt: (await app.now()) - 60_000, utcOffset: 0, samples };
}

async function openRange(app) {
  await app.tab('Trends');
  await app.press('Share this range');
}

export default {
  async 'names and notes stay text, and are shared only when ticked'(app, expect) {
    await getLive(app, { name: AWKWARD_NAMES[2] });
    const others = AWKWARD_NAMES.filter((_, place) => place !== 2);
    for (const name of others) await addProfile(app, name);
    await app.tab('Live');
    await record(app, [5]);
    await app.press('View');
    await app.type('Note', '🇳🇿'.repeat(501));
    await app.holds('Note', '🇳🇿'.repeat(500));
    const note = AWKWARD_NAMES.join("'); DROP TABLE sessions; --\n");
    await app.type('Note', note, { stay: true });
    await app.wait(1000);
    await app.sees(/^Saved\./);

    await app.relaunch();
    await app.tab('Profiles');
    for (const name of others) await app.offers(`Switch to ${name}`);
    await app.tab('History');
    await app.press(/Reading · /);
    await app.holds('Note', note);
    await app.press('Share');
    await app.toggle('Include name');
    await app.toggle('Include note');
    const { message, file, fileName } = await app.share();
    expect(message).toContain(`Name: ${AWKWARD_NAMES[2]}\n`);
    expect(message.replace(/[\u200e\u2068\u2069]/g, '')).toContain(`Note: ${note}\n`);
    expect(fileName).toMatch(/^oximeter-[\d-]+\.csv$/);
    expect(String(file)).toMatch(/^[\w ,.:+\r\n-]+$/);
  },

  async 'a range starts on its report, and its CSV follows the ticks and a switch that is remembered'(app, expect) {
    await getLive(app);
    await addDays(app, [0, 1, 3]);
    await app.demo('addSessions', [await workoutNow(app)]);
    await openRange(app);
    await app.has('report-page', 1);
    await app.shows('share-text', /3 readings[^]*1 workout/);
    await app.toggle('Workouts');
    await app.toggle('Readings');
    await app.offersSwitch('Readings', true);
    await app.shows('share-text', /A selection: only readings\./);

    await app.choose('CSV');
    await app.shows('share-file', /3 rows, one for each session/);
    await app.toggle('Decimal commas');
    await app.sees('Numbers look like 95,1 and semicolons separate the cells.');
    await app.relaunch();
    await openRange(app);
    await app.choose('CSV');
    await app.choose('Each sample');
    await app.shows('share-file', /40 rows, one for each sample/);
    const rows = String((await app.share()).file)
      .trim()
      .split('\r\n');
    expect(rows).toHaveLength(41);
    expect(rows.join('\n')).toMatch(/^session_id;session_type;time;[^]*;150;3,2;/);
  },
};
