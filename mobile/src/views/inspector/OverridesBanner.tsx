import {
  applyOverridesToPrefab,
  getPrefabOverrides,
  revertOverrides,
} from '@glowsmith/engine/project/prefabs/overrideEdits';
import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

import { useOverrideMenu } from './useOverrideMenu';

export function OverridesBanner({ elementId }: { elementId: string }): ReactElement | null {
  const translate = useTranslator(inspectorMessages);
  const showOverrideMenu = useOverrideMenu();
  const hasOverrides = useProjectSelector((store) => {
    const element = store.findRecord('element', elementId);
    return !!element && Object.keys(getPrefabOverrides(store, element)).length > 0;
  });
  if (!hasOverrides) return null;
  const message = translate('hasOverrides');
  const showMenu = (): void =>
    showOverrideMenu(message, {
      apply: (transaction) => applyOverridesToPrefab(transaction, elementId),
      revert: (transaction) => revertOverrides(transaction, elementId),
    });
  return (
    <Banner
      tone="warning"
      icon="package"
      message={message}
      action={{ label: translate('review'), onPress: showMenu }}
    />
  );
}
