import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { disk } from './fileSystem';

/** What the user chooses the next time that the picker opens. On iOS it makes a copy even when asked for none. */
export function willPick(name: string, content: string | Uint8Array) {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async ({ copyToCacheDirectory = true } = {}) => {
    const copies = [
      ...(copyToCacheDirectory ? [`file:///cache/DocumentPicker/${name}`] : []),
      ...(Platform.OS === 'ios' ? [`file:///tmp/app.doorbook.mobile-Inbox/${name}`] : []),
    ];
    for (const uri of copies) disk.files.set(uri, { bytes: Buffer.from(content), modifiedAt: Date.now() });
    return { canceled: false, assets: [{ uri: copies[0], name, lastModified: 0 }] };
  });
}

export function willCancelPicker() {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
}
