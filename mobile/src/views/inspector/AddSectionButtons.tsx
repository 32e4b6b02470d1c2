import { listClipNames } from '@glowsmith/engine/project/clipNames';
import { addJoint } from '@glowsmith/engine/project/edits/jointEdits';
import type { ReactElement } from 'react';

import { Chip } from '~/atoms/Chip';
import { ChipRow } from '~/components/ChipRow';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';
import { useReferencePicker } from '~/views/references/useReferencePicker';

import { AddScriptChip } from './scripts/AddScriptChip';
import { useUpdateElements } from './useUpdateElements';

interface AddSectionButtonsProps {
  elementIds: readonly string[];
  canAddBody: boolean;
  canAddAnimation: boolean;
  canAddJoint: boolean;
}

export function AddSectionButtons({
  elementIds,
  canAddBody,
  canAddAnimation,
  canAddJoint,
}: AddSectionButtonsProps): ReactElement {
  const { store } = useProjectSession();
  const translate = useTranslator(inspectorMessages);
  const applyEdit = useApplyEdit();
  const updateElements = useUpdateElements(elementIds);
  const pickReference = useReferencePicker();

  function addBody(): void {
    updateElements(({ body, kind, props }) => {
      if (body) return {};
      const shapeName =
        'shape' in props ? props.shape : 'primitive' in props ? props.primitive : '';
      const isRound = ['circle', 'sphere'].includes(shapeName);
      return {
        body:
          kind === 'tilemap'
            ? { type: 'static', shape: 'mesh' }
            : { shape: isRound ? 'circle' : 'box' },
      };
    });
  }

  function addAnimation(): void {
    updateElements((element) =>
      element.animation ? {} : { animation: { clip: listClipNames(store, element)[0] ?? '' } },
    );
  }

  async function pickJointTarget(): Promise<void> {
    const [aId] = elementIds;
    const bId = await pickReference({
      title: translate('connectTo'),
      referenceType: 'element',
      isChoiceAllowed: (id) => id !== aId && store.getRecord('element', id).kind !== 'ui',
    });
    if (bId) applyEdit((transaction) => addJoint(transaction, { aId, bId, type: 'revolute' }));
  }

  return (
    <ChipRow>
      {canAddBody && <Chip label={translate('addBody')} icon="weight" onPress={addBody} />}
      {canAddAnimation && (
        <Chip label={translate('addAnimation')} icon="clapperboard" onPress={addAnimation} />
      )}
      {canAddJoint && <Chip label={translate('addJoint')} icon="link" onPress={pickJointTarget} />}
      <AddScriptChip elementIds={elementIds} />
    </ChipRow>
  );
}
