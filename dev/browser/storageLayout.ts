// Where the preview keeps its data. The acceptance tests seed and read it through these names.

export const FILE_DATABASE_NAME = 'glowsmith-files';
export const FILE_STORE_NAME = 'entries';
export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';
export const PREFERENCE_PREFIX = 'preferences/';
export const SECURE_STORE_PREFIX = 'secure-store/';
/** A localStorage key that replaces the development server's address. */
export const SERVER_URL_KEY = 'server-url';

/** An IndexedDB value, keyed by its absolute path. A directory has no content. */
export interface StoredEntry {
  content: Blob | null;
  modifiedAt: number;
}
