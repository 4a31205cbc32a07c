import path from 'node:path';

import { isIos } from './platform';

const DOCUMENT_URI = 'file:///app/documents';

/** `entries` maps a URI without a trailing slash to file contents, or to null for a directory. */
export const disk = { entries: new Map<string, Uint8Array | null>(), capacity: 0, openHandles: 0 };

export function resetDisk(capacity = 2 ** 30) {
  Object.assign(disk, { entries: new Map([[DOCUMENT_URI, null]]), capacity, openHandles: 0 });
}
resetDisk();

const getDescendants = (uri) => [...disk.entries.keys()].filter((key) => key.startsWith(`${uri}/`));
const sumSizes = (uris) => uris.reduce((sum, uri) => sum + (disk.entries.get(uri)?.length ?? 0), 0);

function createOutOfSpaceError() {
  return new Error(
    isIos()
      ? 'You can’t save the file “a” because the volume “User” is out of space.'
      : 'Unable to write to a file handle: No space left on device',
  );
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  document: { uri: `${DOCUMENT_URI}/` },
  get availableDiskSpace() {
    return disk.capacity - sumSizes([...disk.entries.keys()]);
  },
  join(base, ...segments) {
    const basePath = (base.uri ?? base).replace('file://', '');
    return `file://${path.posix.join(basePath, ...segments.map(encodeURI))}`;
  },
};

class Entry {
  constructor(...segments) {
    this.key = Paths.join(...segments).replace(/\/$/, '');
  }
  get name() {
    return decodeURI(path.posix.basename(this.key));
  }
  get parentDirectory() {
    return new Directory(path.posix.dirname(this.key));
  }
  delete() {
    if (!disk.entries.delete(this.key)) throw new Error('Unable to delete: path does not exist');
    for (const key of getDescendants(this.key)) disk.entries.delete(key);
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.key}/`;
  }
  get exists() {
    return disk.entries.get(this.key) === null;
  }
  get size() {
    return sumSizes(getDescendants(this.key));
  }
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists || !(intermediates || this.parentDirectory.exists)) {
      throw new Error('Unable to create: directory already exists or could not be created');
    }
    if (Paths.availableDiskSpace === 0) {
      throw isIos() ? createOutOfSpaceError() : new Error('directory could not be created');
    }
    if (!this.parentDirectory.exists) this.parentDirectory.create({ intermediates });
    disk.entries.set(this.key, null);
  }
  list() {
    if (!this.exists) throw new Error('The folder doesn’t exist.');
    return getDescendants(this.key)
      .filter((key) => path.posix.dirname(key) === this.key)
      .map((key) => (disk.entries.get(key) ? new File(key) : new Directory(key)));
  }
}

export class File extends Entry {
  get uri() {
    return this.key;
  }
  get exists() {
    return Boolean(disk.entries.get(this.key));
  }
  get size() {
    return disk.entries.get(this.key)?.length ?? 0;
  }
  readContents() {
    if (!this.exists) throw new Error('ENOENT (No such file or directory)');
    return disk.entries.get(this.key);
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('Unable to create: it already exists');
    if (!this.parentDirectory.exists) throw new Error('ENOENT (No such file or directory)');
    disk.entries.set(this.key, new Uint8Array());
  }
  async bytes() {
    return this.readContents().slice();
  }
  async copy(destination) {
    if (this.size > Paths.availableDiskSpace) throw createOutOfSpaceError();
    destination.create();
    disk.entries.set(destination.key, this.readContents());
  }
  async move(destination) {
    destination.create();
    disk.entries.set(destination.key, this.readContents());
    this.delete();
    this.key = destination.key;
  }
  open() {
    this.readContents();
    disk.openHandles++;
    const handle = {
      offset: 0,
      readBytes: (count) => this.readContents().slice(handle.offset, (handle.offset += count)),
      writeBytes: (bytes) => {
        if (bytes.length > Paths.availableDiskSpace) throw createOutOfSpaceError();
        disk.entries.set(this.key, new Uint8Array(Buffer.concat([this.readContents(), bytes])));
      },
      close: () => void disk.openHandles--,
    };
    return handle;
  }
}
