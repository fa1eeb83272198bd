import { create } from 'zustand';

import { finishGently } from '@/lib/basics/steps';
import { encodeInSteps } from '@/lib/basics/utf8';
import type { FileService, IncomingFile } from '@/lib/services/files';

export const useSharedText = create<string | null>(() => null);

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function incoming(file: File): IncomingFile {
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return {
    name: file.name,
    size: file.size,
    bytes,
    text: () =>
      bytes()
        .then((content) => new TextDecoder('utf-8', { fatal: true }).decode(content))
        .catch(() => undefined),
    discard: () => undefined,
  };
}

/** A shared file becomes a download, and a PDF comes as its HTML. A file dropped on the page counts as opened. */
export const browserFiles: FileService = {
  async shareFile({ name, format, text }) {
    const href = URL.createObjectURL(new Blob([await finishGently(encodeInSteps(text))]));
    const download = format === 'pdf' ? name.replace(/pdf$/, 'html') : name;
    Object.assign(document.createElement('a'), { href, download }).click();
    URL.revokeObjectURL(href);
  },
  shareText: async (text) => useSharedText.setState(text),
  pickFile: () => chooseFile().then((file) => file && incoming(file)),
  onFileOpened(listener) {
    const listening = new AbortController();
    const take = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      const file = event.dataTransfer.files[0];
      if (file && event.type === 'drop') listener(incoming(file));
    };
    for (const type of ['dragover', 'drop'] as const)
      window.addEventListener(type, take, { signal: listening.signal });
    return () => listening.abort();
  },
  // A download belongs to the browser, so the app holds nothing to remove.
  removeSharedFiles: async () => undefined,
};
