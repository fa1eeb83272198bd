export type FileFormat = 'csv' | 'json' | 'pdf';

export interface OutgoingFile {
  name: string;
  format: FileFormat;
  /** For a PDF, the HTML to print. */
  text: string;
}

/** A file that the user picked here, or opened from another app. Nothing is read until it is asked for. */
export interface IncomingFile {
  name: string;
  /** In bytes. */
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Without its byte-order mark, or undefined if the file is not UTF-8. */
  text(): Promise<string | undefined>;
  /** Removes the app's copy. Whoever is handed the file calls it when they have read what they need. */
  discard(): void;
}

export interface FileService {
  /** Opens the share sheet. Resolves alike whether the user finishes or cancels. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Undefined if the user cancels. */
  pickFile(): Promise<IncomingFile | undefined>;
  /** Hands on each file that the user opens from another app, the one that launched this one too. */
  onFileOpened(listener: (file: IncomingFile) => void): () => void;
  /** Removes the files made for sharing, and any copies of incoming ones, from this time or before. */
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
