import fs from 'node:fs';
import { withScratchFolder } from '../node/scratch';
import { fromCaller, isFile, playTrace } from './playTrace';
import { readTrace } from './readTrace';

export async function main([name]) {
  const file = name && fromCaller(name);
  if (!file || !isFile(file)) {
    throw Object.assign(new Error(file ? `There is no file ${name}.` : 'Usage: npm run replay -- TRACE'), {
      forUser: true,
    });
  }
  const events = readTrace(fs.readFileSync(file, 'utf8'));
  console.log(JSON.stringify(await withScratchFolder((folder) => playTrace(events, folder))));
}
