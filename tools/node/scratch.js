import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Gives `task` an empty folder, and removes it afterwards. */
export async function withScratchFolder(task) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'oximeter-'));
  try {
    return await task(folder);
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
