export type FileFormat = 'csv' | 'json' | 'pdf';

export interface OutgoingFile {
  name: string;
  format: FileFormat;
  /** For a PDF, the HTML to print. */
  text: string;
}

export interface FileService {
  /** Opens the share sheet. Resolves alike whether the user finishes or cancels. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** The chosen file's bytes, or undefined if the user cancels. `checkSize` may throw before anything is read. */
  pickFile(checkSize: (bytes: number) => void): Promise<Uint8Array | undefined>;
  /** Removes the files made for sharing at or before this time. */
  removeSharedFiles(madeBefore: number): Promise<void>;
}

/** A full export in the app's private folder, for phones whose store can wipe itself. */
export interface SafetyCopy {
  /** When it was written, or undefined if there is none. */
  writtenAt(): Promise<number | undefined>;
  read(): Promise<string>;
  /** The old copy stays whole if this fails. */
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}
