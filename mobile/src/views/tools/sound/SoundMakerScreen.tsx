import type { SoundDocument } from '@glowsmith/engine/tools/sound/soundDocument';
import { soundTool } from '@glowsmith/engine/tools/sound/soundTool';
import type { ReactElement } from 'react';

import { ToolFrame } from '../frame/ToolFrame';
import type { ToolScreenProps, WorkspaceProps } from '../frame/ToolScreen';
import { ToolScreen } from '../frame/ToolScreen';
import { SoundControls } from './SoundControls';
import { SoundStage } from './SoundStage';

function SoundWorkspace(props: WorkspaceProps<SoundDocument>): ReactElement {
  const { history } = props.session;
  return (
    <ToolFrame {...props} stage={<SoundStage session={props.session} />} stageRatio={0.45}>
      <SoundControls history={history} />
    </ToolFrame>
  );
}

export function SoundMakerScreen({ route }: ToolScreenProps): ReactElement {
  return <ToolScreen tool={soundTool} params={route.params} Workspace={SoundWorkspace} />;
}
