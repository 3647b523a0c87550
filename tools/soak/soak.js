// Usage: npm run soak -- [--short] [--seed N] [--only PART]... [--count N]
import { execFile } from 'node:child_process';
import os from 'node:os';
import { parseArgs, promisify } from 'node:util';
import { PARTS } from './parts';

export { beChild } from './realKills';

const OPTIONS = {
  short: { type: 'boolean' },
  seed: { type: 'string', default: '1' },
  count: { type: 'string' },
  only: { type: 'string', multiple: true, default: Object.keys(PARTS) },
};

const refusal = (message) => Object.assign(new Error(message), { forUser: true });

function slicesOf({ name, count }, seed) {
  const { slice = count } = PARTS[name];
  return Array.from({ length: Math.ceil(count / slice) }, (_, place) => ({
    name,
    count: Math.min(slice, count - place * slice),
    seed: seed + place * slice,
  }));
}

/** The whole of a slice's own process. */
export async function beSlice({ name, count, seed }) {
  console.log(JSON.stringify(await PARTS[name].run(count, seed)));
}

async function runSlice(slice) {
  const args = ['--expose-gc', '-e', `require(process.argv[1]).beSlice(${JSON.stringify(slice)})`, process.argv[1]];
  const { stdout, stderr } = await promisify(execFile)(process.execPath, args).catch((error) => {
    const again = `npm run soak -- --only ${slice.name} --seed ${slice.seed} --count ${slice.count}`;
    throw new Error(`${error.stderr}\nTo repeat this: ${again}`);
  });
  process.stderr.write(stderr);
  return JSON.parse(stdout);
}

/** Runs one slice at a time on each core. A fault ends only its own slice, so that one soak finds them all. */
async function runSideBySide(slices) {
  const totals = {};
  const faults = [];
  const waiting = slices.values();
  async function work() {
    for (const slice of waiting) {
      const total = (totals[slice.name] ??= {});
      try {
        for (const [key, count] of Object.entries(await runSlice(slice))) {
          total[key] = key in total ? total[key] + count : count;
        }
      } catch (error) {
        faults.push(`${slice.name}: ${error.message}`);
      }
    }
  }
  await Promise.all(Array.from({ length: os.availableParallelism() }, work));
  return { totals, faults };
}

export async function main(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (![values.seed, values.count ?? '1'].every((text) => /^\d+$/.test(text))) {
    throw refusal('--seed and --count take whole numbers.');
  }
  if (!values.only.every((name) => PARTS[name]))
    throw refusal(`--only takes one of: ${Object.keys(PARTS).join(', ')}.`);

  const parts = values.only
    .map((name) => ({ name, count: Number(values.count ?? PARTS[name][values.short ? 'short' : 'full'] ?? 0) }))
    .filter(({ count }) => count > 0);
  const { totals, faults } = await runSideBySide(parts.flatMap((part) => slicesOf(part, Number(values.seed))));
  for (const { name, count } of parts) {
    console.log(`${PARTS[name].title}: ${count}`);
    for (const [key, total] of Object.entries(totals[name])) console.log(`  ${key}: ${total}`);
  }
  if (faults.length > 0) throw refusal(faults.join('\n\n'));
  console.log('No fault was found.');
}
