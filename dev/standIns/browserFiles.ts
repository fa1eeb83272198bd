import { create } from 'zustand';

import type { FileService } from '@/lib/services/files';

export const useSharedText = create<string | null>(() => null);

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** A shared file becomes a download, and a PDF comes as its HTML. */
export const browserFiles: FileService = {
  async shareFile({ name, format, text }) {
    const href = URL.createObjectURL(new Blob([text]));
    const download = format === 'pdf' ? name.replace(/pdf$/, 'html') : name;
    Object.assign(document.createElement('a'), { href, download }).click();
    URL.revokeObjectURL(href);
  },
  shareText: async (text) => useSharedText.setState(text),
  async pickFile(checkSize) {
    const file = await chooseFile();
    if (!file) return undefined;
    checkSize(file.size);
    return new Uint8Array(await file.arrayBuffer());
  },
  // A download belongs to the browser, so the app holds nothing to remove.
  removeSharedFiles: async () => undefined,
};
