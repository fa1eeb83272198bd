import type { SafetyCopy } from '@/lib/services/files';

export class MemorySafetyCopy implements SafetyCopy {
  file: { text: string; at: number } | undefined;
  writes = 0;
  isFull = false;

  constructor(private readonly clock = Date.now) {}

  writtenAt = async () => this.file?.at;
  read = async () => this.file!.text;
  remove = async () => (this.file = undefined);

  async write(text: string) {
    if (this.isFull) throw new Error('No space left on device');
    this.file = { text, at: this.clock() };
    this.writes += 1;
  }
}
