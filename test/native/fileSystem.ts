// expo-file-system over a map, as far as the app uses it.

export const disk = {
  files: new Map<string, { bytes: Buffer; modifiedAt: number; size?: number }>(),
  isFull: false,
  reads: 0,
};
export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

type Segment = string | { uri: string };
const join = (segments: Segment[]) =>
  segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');

export class File {
  uri: string;
  constructor(...segments: Segment[]) {
    this.uri = join(segments);
  }
  private get entry() {
    const entry = disk.files.get(this.uri);
    if (!entry) throw new Error('No such file');
    return entry;
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return this.entry.size ?? this.entry.bytes.length;
  }
  info = () => ({ modificationTime: this.entry.modifiedAt });
  text = async () => this.entry.bytes.toString();
  create = () => disk.files.set(this.uri, { bytes: Buffer.alloc(0), modifiedAt: Date.now() });
  delete = () => this.entry && disk.files.delete(this.uri);
  move = async (target: File) => this.moveSync(target);

  async bytes() {
    disk.reads += 1;
    return this.entry.bytes;
  }
  write(text: string) {
    disk.files.set(this.uri, {
      bytes: Buffer.from(disk.isFull ? text.slice(0, 2) : text),
      modifiedAt: Date.now(),
    });
    if (disk.isFull) throw new Error('No space left on device');
  }
  moveSync(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    disk.files.set(target.uri, this.entry);
    disk.files.delete(this.uri);
    this.uri = target.uri;
  }
}

export class Directory {
  uri: string;
  constructor(...segments: Segment[]) {
    this.uri = join(segments);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list = () =>
    [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
}
