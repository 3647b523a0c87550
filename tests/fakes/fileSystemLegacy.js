// expo-file-system/legacy.
import fs from 'node:fs';
import { disk } from './disk';
import { Paths, copyWhatFits, fileSystem, pathOf } from './fileSystem';
import { life } from './life';
import { wrapped } from './wrappedErrors';

const call = (name, work) =>
  life
    .answer(name, () => {
      disk.attempt(name);
      return work();
    })
    .catch((error) => Promise.reject(wrapped(`ExponentFileSystem.${name}`, error)));

export const getFreeDiskStorageAsync = () => call('getFreeDiskStorageAsync', () => Paths.freeAfterPurging);

export const copyAsync = ({ from, to }) => call('copyAsync', () => copyWhatFits(pathOf(from), pathOf(to)));

/** Of the providers, it reads only the phone's own storage. */
export const readAsStringAsync = (uri, { encoding, position, length }) =>
  call('readAsStringAsync', () => {
    if (fileSystem.streams) throw new Error(`java.io.IOException: Unsupported scheme for location '${uri}'.`);
    const handle = fs.openSync(pathOf(uri));
    const bytes = Buffer.alloc(length);
    const count = fs.readSync(handle, bytes, 0, length, position);
    fs.closeSync(handle);
    return bytes.subarray(0, count).toString(encoding);
  });
