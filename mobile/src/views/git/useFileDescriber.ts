import { getExtension, getFileName, getParentPath } from '@glowsmith/engine/files/paths';
import {
  ASSET_INDEX_PATH,
  parseRecordFilePath,
  PROJECT_FILE_PATH,
} from '@glowsmith/engine/project/format/filePaths';
import { isScriptPath, isWorkflowPath } from '@glowsmith/engine/project/records/textFiles';

import type { IconName } from '~/atoms/Icon';
import { useTranslator } from '~/hooks/useTranslator';
import { gitDiffMessages } from '~/locales/gitDiff';

const RECORD_FILE_ICONS = { scenes: 'clapperboard', prefabs: 'boxes', blocks: 'puzzle' } as const;
const ICONS_BY_EXTENSION = new Map<string, IconName>([
  ['png', 'image'],
  ['jpg', 'image'],
  ['jpeg', 'image'],
  ['webp', 'image'],
  ['ogg', 'volume-2'],
  ['mp3', 'volume-2'],
  ['wav', 'volume-2'],
  ['glb', 'box'],
]);

export interface FileDescription {
  title: string;
  subtitle: string;
  icon: IconName;
}

/** Returns a function that describes a file in the creator's terms: a scene by its name, not by its id. */
export function useFileDescriber(): (file: {
  path: string;
  recordName: string | null;
}) => FileDescription {
  const translate = useTranslator(gitDiffMessages);
  return ({ path, recordName }) => {
    const directory = parseRecordFilePath(path)?.directory;
    if (directory)
      return {
        title: recordName ?? translate(directory),
        subtitle: translate(directory),
        icon: RECORD_FILE_ICONS[directory],
      };
    if (path === PROJECT_FILE_PATH)
      return { title: translate('projectFile'), subtitle: path, icon: 'sliders-horizontal' };
    if (path === ASSET_INDEX_PATH)
      return { title: translate('assetIndex'), subtitle: path, icon: 'list' };
    const icon =
      isScriptPath(path) || isWorkflowPath(path)
        ? 'file-code'
        : (ICONS_BY_EXTENSION.get(getExtension(path)) ?? 'file');
    return { title: getFileName(path), subtitle: getParentPath(path), icon };
  };
}
