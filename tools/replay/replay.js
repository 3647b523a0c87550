import fs from 'node:fs';
import path from 'node:path';
import { withScratchFolder } from '../node/scratch';
import { playTrace } from './playTrace';
import { readTrace } from './readTrace';

export async function main([name]) {
  // npm runs scripts from the project's root, wherever it was called from.
  const file = name && path.resolve(process.env.INIT_CWD ?? '.', name);
  if (!file || !fs.existsSync(file)) {
    throw Object.assign(new Error(file ? `There is no file ${name}.` : 'Usage: npm run replay -- TRACE'), {
      forUser: true,
    });
  }
  const events = readTrace(fs.readFileSync(file, 'utf8'));
  console.log(JSON.stringify(await withScratchFolder((folder) => playTrace(events, folder))));
}
