// expo-document-picker. What the user picks is set on `fileSystem`.
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { appFolder, fileSystem, providedUriOf, uriOf } from './fileSystem';
import { life } from './life';
import { presenter } from './presenter';

const MIME_TYPES = { '.csv': 'text/csv', '.txt': 'text/plain', '.mp4': 'video/mp4' };

/** iOS gives a copy in the app's temporary folder. Android gives a provider's address, which need not hold the name. */
function assetOf(file) {
  const [name, { size }] = [path.basename(file), fs.statSync(file)];
  const facts = { name, mimeType: MIME_TYPES[path.extname(file)] ?? 'application/octet-stream' };
  if (Platform.OS !== 'ios') return { ...facts, uri: providedUriOf(file), size: fileSystem.streams ? null : size };
  const copy = path.join(fs.mkdtempSync(path.join(appFolder('tmp'), 'inbox')), name);
  fs.copyFileSync(file, copy);
  return { ...facts, uri: uriOf(copy), size };
}

export const getDocumentAsync = ({ multiple = false } = {}) =>
  life.answer('pick', () => {
    if (!presenter.isFree()) return new Promise(() => {});
    const files = [fileSystem.picks ?? []].flat().slice(0, multiple ? Infinity : 1);
    return files.length === 0 ? { canceled: true, assets: null } : { canceled: false, assets: files.map(assetOf) };
  });
