// expo-file-system in memory: `disk` maps each file's address to its size.
export const disk = new Map();
export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri) ?? 0;
  }
  async move(destination) {
    disk.set(destination.uri, this.size);
    this.delete();
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...disk.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}
