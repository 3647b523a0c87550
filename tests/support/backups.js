import fs from 'node:fs';
import path from 'node:path';
import { SOMEONE_NEW } from '../../rules/backup/profilePlan';
import { sameName } from '../../rules/profiles/profileNames';
import { withScratchFolder } from '../../tools/node/scratch';
import { fileSystem } from '../fakes/fileSystem';

/** The user makes a backup and keeps it at `file`. Gives its `losses`, or the `problem`. */
export const backUpTo = (phone, file) =>
  withScratchFolder(async (folder) => {
    phone.state('backup').begin();
    fileSystem.picks = folder;
    await phone.until(phone.state('backup').save());
    const { problem, losses, close } = phone.state('backup');
    close();
    for (const saved of fs.readdirSync(folder)) fs.copyFileSync(path.join(folder, saved), file);
    return problem ? { problem } : { losses };
  });

/** The user picks `file`. Gives what they are shown of it, or null if it is refused. */
export async function previewOf(phone, file) {
  fileSystem.picks = file;
  await phone.until(phone.state('restore').pick());
  return phone.until(phone.state('restore').readPreview());
}

/**
 * The user picks `file` and agrees. Asked about a namesake, they say that it is someone new, or with `join`, the same
 * person. Gives the number of sessions `added`, the `outcome` and any `problem`.
 */
export async function restoreFrom(phone, file, { join = false } = {}) {
  for (const { inBackup, candidates, answer } of (await previewOf(phone, file))?.profiles ?? []) {
    const namesake = candidates.find(({ name }) => sameName(name, inBackup.name));
    if (answer === null) phone.state('restore').answer(inBackup.id, join ? namesake.id : SOMEONE_NEW);
  }
  await phone.until(phone.state('restore').confirm());
  const { outcome, problem, cancel, dismiss } = phone.state('restore');
  cancel();
  dismiss();
  return { added: outcome?.sessionCount ?? 0, outcome, problem };
}
