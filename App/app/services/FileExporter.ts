interface ExportFile {
  name: string;
  mimeType: string;
  /** Consecutive parts of the text, which is written as UTF-8. */
  chunks: readonly string[];
}

export interface FileExporter {
  /** Writes the file and opens the share sheet. Rejects when either fails. */
  shareFile(file: ExportFile): Promise<'shared' | 'dismissed'>;
}
