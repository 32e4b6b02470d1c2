import { getFileName } from '@glowsmith/engine/files/paths';
import { deriveId } from '@glowsmith/engine/project/primitives';
import type { ScriptAttachment } from '@glowsmith/engine/project/records/element';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { Banner } from '~/components/Banner';
import { useEditorStore } from '~/contexts/EditorStateContext';
import { useCompileProblems } from '~/hooks/useCompileProblems';
import { useRecord } from '~/hooks/useProjectSelector';
import { useShowSource } from '~/hooks/useShowSource';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { logicMessages } from '~/locales/logic';

import { InspectorCard } from '../InspectorCard';
import { useUpdateElements } from '../useUpdateElements';
import { SCRIPT_SECTION, ScriptFields } from './ScriptFields';

export function ScriptCard({
  elementId,
  attachment: { id, path, enabled },
}: {
  elementId: string;
  attachment: ScriptAttachment;
}): ReactElement {
  const translate = useTranslator(codeMessages);
  const translateLogic = useTranslator(logicMessages);
  const editorStore = useEditorStore();
  const showSource = useShowSource();
  const updateElements = useUpdateElements([elementId]);
  const script = useRecord('script', deriveId(path));
  const firstError = useCompileProblems().find(
    ({ severity, location }) =>
      severity === 'error' && 'path' in location && location.path === path,
  );
  return (
    <InspectorCard
      propertySet={SCRIPT_SECTION}
      title={getFileName(path)}
      onRemove={() => updateElements({ scripts: [{ id, isRemoved: true }] })}
      enabledSwitch={{
        value: enabled,
        onChange: (isEnabled) => updateElements({ scripts: [{ id, enabled: isEnabled }] }),
      }}
    >
      {firstError && (
        <Banner
          tone="error"
          message={translate('scriptHasErrors')}
          action={{
            label: translateLogic('goToLine'),
            onPress: () => showSource(firstError.location),
          }}
        />
      )}
      {script ? (
        <>
          <ScriptFields elementId={elementId} attachmentId={id} script={script} />
          <Button
            variant="text"
            icon="code"
            label={translate('editCode')}
            onPress={() =>
              editorStore.getState().navigateTo({ type: 'script', scriptId: script.id })
            }
          />
        </>
      ) : (
        <Banner tone="warning" message={translate('scriptMissing')} />
      )}
    </InspectorCard>
  );
}
