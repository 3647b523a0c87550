// react-native-share. What the user does in it is set on `fileSystem`.
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { fileSystem, pathOf } from './fileSystem';
import { life } from './life';
import { presenter } from './presenter';

const open = ({ url, saveToFiles, failOnCancel = true }) =>
  life.answer('share', () => {
    if (!presenter.isFree()) return new Promise(() => {});
    if (saveToFiles) {
      if (!fileSystem.picks) throw Object.assign(new Error('CANCELLED'), { code: 'CANCELLED' });
      fs.copyFileSync(pathOf(url), path.join(fileSystem.picks, path.basename(pathOf(url))));
    } else if (fileSystem.dismissesSheet) {
      if (failOnCancel) throw new Error('User did not share');
      return { dismissedAction: true, success: false, message: '' };
    }
    // Android hears of no result from most of the apps that take a file.
    return { success: Platform.OS === 'ios', message: '' };
  });

export default { open };
