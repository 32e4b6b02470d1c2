import type { FileChange } from '@glowsmith/engine/git/GitClient';
import type { ReactElement } from 'react';

import { Badge } from '~/atoms/Badge';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';

const KIND_COLORS = { added: 'success', modified: 'warning', deleted: 'error' } as const;

export function ChangeBadge({ kind }: { kind: FileChange['kind'] }): ReactElement {
  const translate = useTranslator(gitMessages);
  return <Badge label={translate(kind)} color={KIND_COLORS[kind]} />;
}
