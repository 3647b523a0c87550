import fs from 'node:fs';
import path from 'node:path';

/** `[subject, default export]` for each file in `folder`, so that none can be left out of a run. */
export const subjectsIn = (...folder) =>
  fs
    .readdirSync(path.join(...folder))
    .map((file) => [path.parse(file).name, require(path.join(...folder, file)).default]);
