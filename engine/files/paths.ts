export function joinPath(...segments: string[]): string {
  return segments.filter((segment) => segment !== '').join('/');
}

/** Returns '' for a path with one segment. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the lower-case extension without its dot, or '' if there is none. */
export function getExtension(path: string): string {
  const fileName = getFileName(path);
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? fileName.slice(dotIndex + 1).toLowerCase() : '';
}

export function getFileStem(path: string): string {
  const fileName = getFileName(path);
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? fileName.slice(0, dotIndex) : fileName;
}

/** Whether `path` stays inside the directory that it is relative to, and outside `.git`. */
export function isSafeRelativePath(path: string): boolean {
  return (
    !/[\\\p{Cc}]/u.test(path) &&
    path.split('/').every((segment) => !['', '.', '..', '.git'].includes(segment.toLowerCase()))
  );
}

/** Returns the form in which two paths collide on a file system that ignores case. */
export function normalizePathCase(path: string): string {
  return path.normalize('NFC').toLowerCase();
}
