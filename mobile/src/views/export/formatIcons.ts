import type { ExportFormat } from '@glowsmith/engine/export/exportFormats';

import type { IconName } from '~/atoms/Icon';

export const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  apk: 'smartphone',
  aab: 'package',
  'web-zip': 'globe',
  desktop: 'monitor',
  'project-zip': 'folder-archive',
};
