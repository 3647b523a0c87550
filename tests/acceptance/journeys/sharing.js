import { addProfile, getLive, record } from '../flows';

const AWKWARD_NAMES = ['=1+1', '<b>', 'O\'Neil, "Sam"', '../x', 'سارة', '👨‍👩‍👧‍👦'.repeat(30)];

export default {
  async 'names and notes stay text, and are shared only when ticked'(app, expect) {
    await getLive(app, { name: AWKWARD_NAMES[2] });
    const others = AWKWARD_NAMES.filter((_, place) => place !== 2);
    for (const name of others) await addProfile(app, name);
    await app.tab('Live');
    await record(app, [5]);
    await app.press('View');
    await app.type('Note', '🇳🇿'.repeat(501));
    await app.sees('A note can have 500 characters. This one has 501.');
    const note = AWKWARD_NAMES.join("'); DROP TABLE sessions; --\n");
    await app.type('Note', note);
    await app.sees(/^Saved\. /);

    await app.relaunch();
    await app.tab('Profiles');
    for (const name of others) await app.offers(`Switch to ${name}`);
    await app.tab('History');
    await app.press(/Spot reading/);
    await app.holds('Note', note);
    await app.press('Share');
    await app.toggle('Include name');
    await app.toggle('Include note');
    const { message, file, fileName } = await app.share();
    expect(message).toContain(`Name: ${AWKWARD_NAMES[2]}\n`);
    expect(message.replace(/[\u200e\u2068\u2069]/g, '')).toContain(`Note: ${note}\n`);
    expect(fileName).toMatch(/^oximeter-[\d-]+\.csv$/);
    expect(String(file)).toMatch(/^[\w,.:+\r\n-]+$/);
  },

  async 'generated history fills Trends, and a range shares every sample'(app, expect) {
    await getLive(app);
    await app.press('Demo');
    await app.press('Add three months of history');
    await app.notifies('History added');
    await app.press('Back');
    await app.tab('Trends');
    await app.choose('Recovery drop');
    await app.choose('30 days');
    await app.has('trend-chart', 1);
    await app.press('Share this range');
    const { message, file } = await app.share();
    const rows = String(file).trim().split('\r\n');
    expect(message).toMatch(/\d recovery tests[^]*Recovery drop: average [^]*First, .*drop \d+ bpm[^]*Latest, /);
    expect(rows[0]).toMatch(/^session_id,session_type,time,/);
    await app.sees(new RegExp(`CSV file of ${rows.length - 1} rows`));
  },
};
