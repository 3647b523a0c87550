// expo-file-system's File and Directory, in memory.

/** Each file's pieces, by its uri. */
export const files = new Map();
const folders = new Set();

export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
    this.parentUri = parent.uri;
  }
}

export class Directory extends Entry {
  get exists() {
    return folders.has(this.uri);
  }

  create({ intermediates } = {}) {
    if (this.exists) throw new Error('Destination already exists');
    if (intermediates) folders.add(this.parentUri);
    folders.add(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete: it does not exist');
    for (const set of [files, folders])
      for (const uri of [...set.keys()]) if (uri.startsWith(this.uri)) set.delete(uri);
  }
}

export class File extends Entry {
  create() {
    if (!folders.has(this.parentUri)) throw new Error('The folder does not exist');
    files.set(this.uri, []);
  }

  write(content, { append = false } = {}) {
    if (!append) files.set(this.uri, []);
    files.get(this.uri).push(Buffer.from(content));
  }
}

export const readFile = (uri) => Buffer.concat(files.get(uri));
