import fs from 'node:fs';
import { Platform } from 'react-native';
import { explain } from '../../rules/errors';
import { phoneFiles } from '../../services/files/phoneFiles.native';
import { backupFiles } from '../../services/sharing/backupFiles.native';
import { disk } from '../fakes/disk';
import { fileSystem } from '../fakes/fileSystem';
import { withCarriedFiles } from '../support/household';

const carried = withCarriedFiles();
const text = (bytes) => bytes && Buffer.from(bytes).toString();

function pick(...names) {
  for (const name of names) fs.writeFileSync(carried(name), `text of ${name}`);
  fileSystem.picks = names.map(carried);
  return phoneFiles.pickFiles({ multiple: true });
}

beforeEach(() => disk.reset());

test('a cancel gives no file', async () => {
  expect(await phoneFiles.pickFiles()).toEqual([]);
});

describe.each([false, true])('from a provider that streams: %s', (streams) => {
  beforeEach(() => (fileSystem.streams = streams));

  test('each file keeps its name, can be read twice, and leaves no copy', async () => {
    const picked = await pick('a night.csv', 'ночь.csv');
    for (const file of [...picked, ...picked]) {
      const { read, close, size } = await file.open();
      const parts = [await read(8), await read(size), await read(8)].map(text);
      close();
      expect(parts).toEqual(['text of ', file.name, '']);
    }
    for (const file of picked) file.release();
    expect([picked.map(({ name }) => name), fileSystem.cachedFiles()]).toEqual([['a night.csv', 'ночь.csv'], []]);
  });

  test('its start is known with no copy wherever the platform allows, and a backup is taken in whole', async () => {
    const [file] = await pick('backup.db');
    disk.fill();
    expect(text(await file.peek(4))).toBe(streams && Platform.OS === 'android' ? null : 'text');
    disk.fill(1e6);
    const { start, size } = await backupFiles.takeIn(file, await backupFiles.reserve({ name: 'picked.db' }), 4);
    file.release();
    expect([text(start), size, fileSystem.cachedFiles().length]).toEqual(['text', 17, 1]);
  });
});

test('what a kill leaves behind can be cleared', async () => {
  await (await pick('one.csv'))[0].open();
  await phoneFiles.clearPicked();
  expect(fileSystem.cachedFiles()).toEqual([]);
});

if (Platform.OS === 'android') {
  test('a copy that fills the disk is taken away again', async () => {
    const [file] = await pick('one.csv');
    disk.fill(5);
    expect(await file.open().catch(explain)).toMatch('storage is full');
    expect(fileSystem.cachedFiles()).toEqual([]);
  });
}
