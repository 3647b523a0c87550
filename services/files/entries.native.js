import { FileMode } from 'expo-file-system';

/** Takes a file or a folder. */
export function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

/** Gives `task` a handle to the file, and closes it afterwards. */
export function withHandle(file, mode, task) {
  const handle = file.open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

export const readStart = (file, length) => withHandle(file, FileMode.ReadOnly, (handle) => handle.readBytes(length));
