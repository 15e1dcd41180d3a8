interface ExportFile {
  name: string;
  mimeType: string;
  /** Consecutive parts of the file. A string is written as UTF-8. */
  chunks: readonly (string | Uint8Array)[];
}

export interface FileExporter {
  /**
   * Writes the file and opens the share sheet. Rejects when either fails.
   * Resolves to `cancelled` when `signal` aborts before the sheet opens.
   */
  shareFile(
    file: ExportFile,
    signal?: AbortSignal,
  ): Promise<'shared' | 'dismissed' | 'cancelled'>;
}
