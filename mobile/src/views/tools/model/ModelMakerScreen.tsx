import type { ModelDocument } from '@glowsmith/engine/tools/model/modelDocument';
import { ModelEditor } from '@glowsmith/engine/tools/model/ModelEditor';
import { modelTool } from '@glowsmith/engine/tools/model/modelTool';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { ToolFrame } from '../frame/ToolFrame';
import type { ToolScreenProps, WorkspaceProps } from '../frame/ToolScreen';
import { ToolScreen } from '../frame/ToolScreen';
import { useEditorValue } from '../frame/useEditorValue';
import { FacePanel } from './FacePanel';
import { ModelStage } from './ModelStage';
import { PartsPanel } from './PartsPanel';

function ModelWorkspace(props: WorkspaceProps<ModelDocument>): ReactElement {
  const [editor] = useState(() => new ModelEditor(props.session.history));
  const isFaceMode = useEditorValue(
    editor,
    ({ selection, parts }) => selection.getState().isFaceMode && parts.length > 0,
  );
  return (
    <ToolFrame {...props} stage={<ModelStage editor={editor} />} stageRatio={1.45}>
      {isFaceMode ? <FacePanel editor={editor} /> : <PartsPanel editor={editor} />}
    </ToolFrame>
  );
}

export function ModelMakerScreen({ route }: ToolScreenProps): ReactElement {
  return <ToolScreen tool={modelTool} params={route.params} Workspace={ModelWorkspace} />;
}
