export interface PickedFile {
  /** The name that the user sees, with its extension. */
  name: string;
  sizeBytes: number;
  /** A copy in the cache directory that `FileSystem` can read. The caller may move or remove it. */
  path: string;
}

export interface PickOptions {
  allowsMultiple: boolean;
}

/** Both methods resolve to an empty array when the user cancels. */
export interface FilePicker {
  /** Opens the photo library, or the system file picker if access to the library is denied. */
  pickImages(options: PickOptions): Promise<PickedFile[]>;
  /** Offers every file type, because providers report unreliable types for GLB, Ogg and ZIP. */
  pickDocuments(options: PickOptions): Promise<PickedFile[]>;
}
