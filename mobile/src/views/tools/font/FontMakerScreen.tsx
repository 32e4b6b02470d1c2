import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';
import { fontTool } from '@glowsmith/engine/tools/font/fontTool';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ToolFrame } from '../frame/ToolFrame';
import type { ToolScreenProps, WorkspaceProps } from '../frame/ToolScreen';
import { ToolScreen } from '../frame/ToolScreen';
import { FontControls } from './FontControls';
import { FontPresets } from './FontPresets';
import { FontStage } from './FontStage';

function FontWorkspace(props: WorkspaceProps<FontStyle>): ReactElement {
  const { history } = props.session;
  const fontStyle = useStore(history.state, ({ document }) => document);
  return (
    <ToolFrame {...props} stage={<FontStage fontStyle={fontStyle} />} stageRatio={0.55}>
      <FontPresets fontStyle={fontStyle} onSelect={(style) => history.setDocument(style)} />
      <FontControls history={history} fontStyle={fontStyle} />
    </ToolFrame>
  );
}

export function FontMakerScreen({ route }: ToolScreenProps): ReactElement {
  return <ToolScreen tool={fontTool} params={route.params} Workspace={FontWorkspace} />;
}
