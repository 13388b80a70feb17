// expo-file-system in memory, refusing what a phone refuses.

export const files = new Map<string, { bytes: Uint8Array; modified: number }>();
export const disk = { full: false };

const ROOTS = { document: 'file:///documents', cache: 'file:///cache' };
const folders = new Set(Object.values(ROOTS));
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    if (!this.uri.startsWith('file://')) throw new Error(`URI is not absolute: ${this.uri}`);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  private get stored() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return files.get(this.uri);
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return this.exists ? this.stored.bytes.length : 0;
  }

  get lastModified() {
    return this.exists ? this.stored.modified : null;
  }

  create({ overwrite = false, intermediates = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`File exists: ${this.uri}`);
    if (intermediates)
      new Directory(parentOf(this.uri)).create({ intermediates, idempotent: true });
    this.write(new Uint8Array());
  }

  write(content, { encoding = 'utf8', append = false } = {}) {
    if (!folders.has(parentOf(this.uri))) throw new Error(`No folder for ${this.uri}`);
    const added = Buffer.from(content, encoding);
    const before = append && this.exists ? [this.stored.bytes] : [];
    // A full disk leaves part of the file behind.
    const kept = disk.full ? added.subarray(0, added.length / 2) : added;
    files.set(this.uri, {
      bytes: new Uint8Array(Buffer.concat([...before, kept])),
      modified: Date.now(),
    });
    if (disk.full) throw new Error('No space left on device');
  }

  open() {
    void this.stored;
    return { writeBytes: (bytes) => this.write(bytes, { append: true }), close() {} };
  }

  async bytes() {
    return this.stored.bytes;
  }

  async move(destination, { overwrite = false } = {}) {
    const target =
      destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists && !overwrite) throw new Error(`File exists: ${target.uri}`);
    if (!folders.has(parentOf(target.uri))) throw new Error(`No folder for ${target.uri}`);
    files.set(target.uri, this.stored);
    files.delete(this.uri);
    this.uri = target.uri;
  }

  delete() {
    void this.stored;
    files.delete(this.uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return folders.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Folder exists: ${this.uri}`);
    if (this.exists) return;
    if (intermediates)
      new Directory(parentOf(this.uri)).create({ intermediates, idempotent: true });
    if (!folders.has(parentOf(this.uri))) throw new Error(`No folder for ${this.uri}`);
    folders.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.uri);
    return [
      ...inside(folders).map((uri) => new Directory(uri)),
      ...inside(files.keys()).map((uri) => new File(uri)),
    ];
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    folders.delete(this.uri);
  }
}

export const Paths = { document: new Directory(ROOTS.document), cache: new Directory(ROOTS.cache) };
