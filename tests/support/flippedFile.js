// One byte of the app's file is changed, anywhere. Jest tries a few, and the soak many.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { PARAMETERS, inRange } from '../../rules/parameters';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { withScratchFolder } from '../../tools/node/scratch';
import { backUpTo, restoreFrom } from './backups';
import { PAGE_BYTES } from './damage';
import { HOUR, addSession, countRightSamples, phoneOf, sessionsOn } from './household';
import { createRandom } from './random';
import { databaseFile, phoneWith } from './storedSessions';

async function makeFileToFlip() {
  const sessions = [
    { seconds: 2 * HOUR, note: 'A note', tags: ['Sauna', 'Stress'] },
    { type: 'recovery', seconds: 63, daysAgo: 2 },
    ...Array.from({ length: 12 }, (_, n) => ({ seconds: 30, daysAgo: 3 + n })),
  ];
  const thresholds = { pr: { low: 50, high: 99, enabled: true } };
  const phone = await phoneOf([
    { name: 'Sam', thresholds, sessions },
    { name: 'Jo', sessions: [{}] },
  ]);
  await phone.state('preferences').save('units', 'perMinute');
  phone.kill();
  return { bytes: fs.readFileSync(databaseFile()), sessions: sessionsOn(phone) };
}

/** Most of a file is samples or empty, so the header, the pages' own headers and what is not zero get more than their share. */
function chooseByte(bytes, random) {
  const anywhere = () => random.int(0, bytes.length - 1);
  const inUse = (end) => {
    for (;;) {
      const at = random.int(0, end - 1);
      if (bytes[at] !== 0) return at;
    }
  };
  const pageHeader = () => Math.floor(anywhere() / PAGE_BYTES) * PAGE_BYTES + random.int(0, 15);
  const header = () => random.int(0, 119);
  return random.pick([anywhere, header, pageHeader, () => inUse(bytes.length), () => inUse(36 * PAGE_BYTES)])();
}

/** Reads all that the screens would, and gives whether any session has a gap. */
async function readEverything(phone, stored) {
  let hasGap = false;
  for (const profile of [...phone.state('profiles').profiles]) {
    await phone.state('profiles').readActivity();
    for (const { id, recordedAt, kind, summary } of await phone.database.history.page(profile.id, 100)) {
      const isPossible = (parameter) => !summary[parameter.key] || inRange(parameter, summary[parameter.key].avg);
      assert.ok(KINDS[kind] && PARAMETERS.every(isPossible), 'History would show something impossible');
      // A repair may take a session away between the two.
      const count = await countRightSamples(phone, id).catch((error) => assert.match(error.message, /deleted/));
      const listed = count === undefined ? await phone.database.history.page(profile.id, 100) : [];
      assert.ok(!listed.some((session) => session.id === id), 'History lists a session that cannot be opened');
      if (count > 0) assert.equal(recordedAt, stored[id].recorded_at, 'samples are at a wrong time');
      hasGap ||= count !== stored[id]?.sample_count;
    }
  }
  return hasGap;
}

/** Gives what came of it: 'unnoticed', 'gap' or 'repaired'. */
async function flipAndLaunch({ bytes, sessions }, seed) {
  const random = createRandom(seed);
  const flipped = Buffer.from(bytes);
  const at = chooseByte(bytes, random);
  flipped[at] ^= random.chance(0.5) ? 1 << random.int(0, 7) : random.int(1, 255);
  const phone = phoneWith({ bytes: flipped });
  try {
    await phone
      .launch()
      .catch((error) => (error.mayBeDamage ? phone.launch({ isDamaged: true }) : Promise.reject(error)));
    const hasGap = await readEverything(phone, sessions);
    const id = await addSession(phone, await phone.state('profiles').add({ name: 'New' }), { seconds: 2000 });
    assert.equal(await countRightSamples(phone, id), 2000);
    await phone.until(phone.commands.deleteSession(id));
    await phone.advance(10);
    const outcome = phone.state('preferences').lastRepair ? 'repaired' : hasGap ? 'gap' : 'unnoticed';

    await withScratchFolder(async (folder) => {
      const { problem, losses } = await backUpTo(phone, path.join(folder, 'backup'));
      assert.equal(problem, undefined);
      await phone.advance(10);
      const named = (losses?.sessions.length ?? 0) + (phone.state('preferences').lastRepair?.sessions.length ?? 0);
      const newPhone = await phoneOf([]);
      await restoreFrom(newPhone, path.join(folder, 'backup'));
      await readEverything(newPhone, sessions);
      const arrived = sessionsOn(newPhone);
      const lacking = Object.values(sessions).filter((session) => arrived[session.id]?.pieces !== session.pieces);
      assert.ok(named >= lacking.length, `${lacking.length} sessions lack samples, and ${named} were named`);
    });
    return outcome;
  } catch (error) {
    throw new Error(`Seed ${seed}, byte ${at} from ${bytes[at]} to ${flipped[at]}: ${error.message}`, { cause: error });
  }
}

/** Gives how often each outcome came. */
export async function flipBytes(count, firstSeed) {
  const file = await makeFileToFlip();
  const outcomes = { unnoticed: 0, gap: 0, repaired: 0 };
  for (let seed = firstSeed; seed < firstSeed + count; seed++) outcomes[await flipAndLaunch(file, seed)] += 1;
  return outcomes;
}
