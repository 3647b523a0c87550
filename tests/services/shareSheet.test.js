// On both platforms.
import { explain } from '../../rules/errors';
import { phoneFiles } from '../../services/files/phoneFiles';
import { shareSheet } from '../../services/sharing/shareSheet';
import { disk } from '../fakes/disk';
import { fileSystem, readFile } from '../fakes/fileSystem';
import { life } from '../fakes/life';

const createFile = () => shareSheet.createFile({ id: 'one', name: 'readings.csv', type: 'text/csv' });

beforeEach(() => disk.reset());

test('text and bytes are appended in order', () => {
  const file = createFile();
  file.append('é😴');
  file.append(Uint8Array.of(33));
  expect(readFile(file.url).toString()).toBe('é😴!');
});

test('a disk that fills up gives an error, and the app lives', async () => {
  const file = createFile();
  disk.fill(6);
  file.append('four');
  const error = await (async () => file.append('more'))().catch((thrown) => thrown);
  expect([life.alive, await phoneFiles.freeBytes()]).toEqual([true, 2]);
  expect(explain(error)).toMatch('storage is full');
});

test('a file can be discarded after the exports were cleared', async () => {
  const file = createFile();
  await shareSheet.clearExports();
  file.discard();
  expect(fileSystem.cachedFiles()).toEqual([]);
});
