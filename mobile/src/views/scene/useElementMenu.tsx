import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import type { ReactElement } from 'react';
import { Suspense, useCallback } from 'react';

import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useCurrentProject } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { ActionGrid } from './menu/ActionGrid';
import { useElementActions } from './menu/useElementActions';

function ElementMenuSheet({
  elements,
  onClose,
}: {
  elements: readonly ElementRecord[];
  onClose(): void;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  const actions = useElementActions(elements);
  return (
    <ModalSheet
      title={
        elements.length === 1
          ? elements[0].name
          : translate('selectedCount', { total: elements.length })
      }
      onClose={onClose}
    >
      <ActionGrid actions={actions} onChoose={onClose} />
    </ModalSheet>
  );
}

/** Returns the function that opens the menu of the selected elements. It works in any tab. */
export function useElementMenu(): () => void {
  const { showDialog } = useDialogs();
  const { session, editorStore } = useCurrentProject();
  return useCallback(() => {
    const elements = editorStore
      .getState()
      .selectedElementIds.flatMap((id) => session.store.findRecord('element', id) ?? []);
    if (elements.length > 0)
      showDialog<void>((close) => (
        <Suspense>
          <ElementMenuSheet elements={elements} onClose={() => close()} />
        </Suspense>
      ));
  }, [editorStore, session, showDialog]);
}
