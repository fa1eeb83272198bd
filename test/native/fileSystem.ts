import { isUtf8 } from 'node:buffer';

import { Platform } from 'react-native';

// expo-file-system over a map, as far as the app uses it.

export const disk = {
  files: new Map<string, { bytes: Buffer; modifiedAt: number; size?: number }>(),
  isFull: false,
  reads: 0,
};

type Segment = string | { uri: string };
const join = (segments: Segment[]) =>
  segments
    .map((segment, index) =>
      typeof segment !== 'string' ? segment.uri : index > 0 ? encodeURI(segment) : segment,
    )
    .join('/');
const nameOf = (uri: string) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));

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
  get name() {
    return nameOf(this.uri);
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return this.entry.size ?? this.entry.bytes.length;
  }
  info = () => ({ modificationTime: this.entry.modifiedAt });
  /** Android marks bad bytes and iOS throws. Neither drops a byte-order mark. */
  text = async () => {
    if (Platform.OS === 'ios' && !isUtf8(this.entry.bytes)) throw new Error('The text encoding is unknown');
    return this.entry.bytes.toString();
  };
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
  private get contents() {
    return [...disk.files].filter(([uri]) => uri.startsWith(`${this.uri}/`));
  }
  get name() {
    return nameOf(this.uri);
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {}
  info = () => ({ modificationTime: Math.max(...this.contents.map(([, { modifiedAt }]) => modifiedAt)) });
  delete = () => this.contents.forEach(([uri]) => disk.files.delete(uri));

  list(): (File | Directory)[] {
    const names = new Set(this.contents.map(([uri]) => uri.slice(this.uri.length + 1).split('/')[0]!));
    return [...names].map((name) =>
      new File(this, name).exists ? new File(this, name) : new Directory(this, name),
    );
  }
}

export const Paths = { cache: new Directory('file:///cache'), document: new Directory('file:///documents') };
