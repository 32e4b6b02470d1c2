import type { BehaviorDeclaration } from '@glowsmith/engine/behaviors/behaviorDeclarations';
import {
  addBehavior,
  addBehaviorRequirements,
  addControllerCompanions,
  getBodyChange,
} from '@glowsmith/engine/project/edits/behaviorEdits';
import {
  describeAnimator,
  describeFollowCamera,
} from '@glowsmith/engine/project/edits/controllerCompanions';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

import { BehaviorPicker } from './BehaviorPicker';

export function AddBehaviorButton({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const { store } = useProjectSession();
  const translate = useTranslator(inspectorMessages);
  const { getSetLabel } = useCatalogLabels();
  const { showDialog, showActionMenu } = useDialogs();
  const applyEdit = useApplyEdit();

  function addToSelection(declaration: BehaviorDeclaration, includesRequirements: boolean): void {
    applyEdit((transaction) => {
      for (const id of elementIds) {
        addBehavior(transaction, id, declaration.key);
        if (!includesRequirements) continue;
        addBehaviorRequirements(transaction, id, declaration);
        addControllerCompanions(transaction, id, declaration, getSetLabel('camera'));
      }
    });
  }

  async function pickBehavior(): Promise<void> {
    const element = store.getRecord('element', elementIds[0]);
    const declaration = await showDialog<BehaviorDeclaration | null>((close) => (
      <BehaviorPicker element={element} dimension={store.getProject().dimension} onClose={close} />
    ));
    if (!declaration) return;
    // Only a controller asks, because it also changes the scene's interface.
    if (!declaration.controls) return addToSelection(declaration, true);
    const bodyChange = getBodyChange(element, declaration);
    const requirements = [
      bodyChange === 'add' && getSetLabel('body'),
      bodyChange === 'replace' && translate('replacesBody'),
      translate('screenControls'),
      describeAnimator(store, element, declaration) && getSetLabel('movementAnimator'),
      describeFollowCamera(store, element, declaration) && getSetLabel('cameraFollow'),
    ].filter(Boolean);
    showActionMenu({
      title: getSetLabel(declaration.key),
      actions: [
        {
          label: translate('addWithExtras'),
          subtitle: requirements.join(' · '),
          icon: 'wand-sparkles',
          onPress: () => addToSelection(declaration, true),
        },
        {
          label: translate('addAlone'),
          icon: 'plus',
          onPress: () => addToSelection(declaration, false),
        },
      ],
    });
  }

  return <Button label={translate('addBehavior')} icon="plus" onPress={pickBehavior} />;
}
