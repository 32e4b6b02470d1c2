/** Paths inside the directory that the app keeps for one project. */
export const LOCAL_LAYOUT = {
  /** The project itself: the Git working tree, and what a project ZIP holds. */
  files: 'files',
  /** Device-local state. */
  local: 'local',
  lastGood: 'local/last-good',
  damaged: 'local/damaged',
  blobs: 'local/blobs',
  staging: 'local/staging',
  lastEdit: 'local/last-edit',
  thumbnail: 'local/thumbnail.png',
} as const;
