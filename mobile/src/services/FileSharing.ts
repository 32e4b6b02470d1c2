export interface FileSharing {
  /** Opens the share sheet for a file in the document or cache directory. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
