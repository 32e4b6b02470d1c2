import type { SpriteDocument } from '@glowsmith/engine/tools/sprite/spriteDocument';
import { SpriteEditor } from '@glowsmith/engine/tools/sprite/SpriteEditor';
import { spriteTool } from '@glowsmith/engine/tools/sprite/spriteTool';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useCallback, useState } from 'react';

import { PointerSurface } from '~/graphics/PointerSurface';
import { PictureCanvas } from '~/graphics/skia/PictureCanvas';
import { useTranslator } from '~/hooks/useTranslator';
import { spriteEditorMessages } from '~/locales/spriteEditor';
import { useTheme } from '~/theme/ThemeContext';

import { CanvasArea } from '../frame/CanvasArea';
import { ToolFrame } from '../frame/ToolFrame';
import type { ToolScreenProps, WorkspaceProps } from '../frame/ToolScreen';
import { ToolScreen } from '../frame/ToolScreen';
import { DrawingControls } from './DrawingControls';
import { FrameControls } from './FrameControls';
import { paintSpriteCanvas } from './paintSpriteCanvas';

function SpriteStage({ editor }: { editor: SpriteEditor }): ReactElement {
  const translate = useTranslator(spriteEditorMessages);
  const { colors } = useTheme();
  const drawFrame = useCallback(
    (canvas: SkCanvas) => paintSpriteCanvas(canvas, editor, colors),
    [editor, colors],
  );
  return (
    <CanvasArea
      onResize={(viewportSize) =>
        editor.state.setState({ viewportSize, zoom: 1, panOffset: { x: 0, y: 0 } })
      }
    >
      <PictureCanvas drawFrame={drawFrame} subscribe={editor.subscribe} />
      <PointerSurface pointers={editor.pointers} accessibilityLabel={translate('canvas')} />
    </CanvasArea>
  );
}

function SpriteWorkspace(props: WorkspaceProps<SpriteDocument>): ReactElement {
  const [editor] = useState(() => new SpriteEditor(props.session.history));
  return (
    <ToolFrame {...props} stage={<SpriteStage editor={editor} />} stageRatio={1.05}>
      <DrawingControls editor={editor} />
      <FrameControls editor={editor} />
    </ToolFrame>
  );
}

export function SpriteEditorScreen({ route }: ToolScreenProps): ReactElement {
  return <ToolScreen tool={spriteTool} params={route.params} Workspace={SpriteWorkspace} />;
}
