export interface ClipboardWriter {
  copyText(text: string): void;
}
