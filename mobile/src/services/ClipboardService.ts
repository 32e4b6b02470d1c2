export interface ClipboardService {
  /** Returns '' if the clipboard holds no text or the user refuses the paste. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
