import { defaultDatabaseDirectory } from 'expo-sqlite';
import BlobUtil from 'react-native-blob-util';

/** Marks the folder, so that the journal files beside the database stay out of iCloud too. */
export const keepOutOfBackup = () => BlobUtil.ios.excludeFromBackupKey(encodeURI(defaultDatabaseDirectory));
