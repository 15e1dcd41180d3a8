export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
