// expo-print. The file that it makes holds, as JSON, what the system's web view would have been given.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { Directory, File, Paths } from './fileSystem';
import { life } from './life';

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Each platform has its own options, and ignores the other's. The page is US Letter unless told. */
export const printToFileAsync = ({ html = '', width = 612, height = 792, margins = NO_MARGINS, textZoom = null }) =>
  life.answer('print', () => {
    const folder = new Directory(Paths.cache, 'Print');
    folder.create({ idempotent: true });
    const file = new File(folder, `${randomUUID()}.pdf`);
    // Android makes the file first, and leaves it if printing fails.
    if (Platform.OS === 'android') file.create();
    file.write(JSON.stringify({ html, width, height, ...(Platform.OS === 'ios' ? { margins } : { textZoom }) }));
    return { uri: file.uri, numberOfPages: 1 };
  });
