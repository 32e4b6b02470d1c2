import { addColor, replaceColor } from '@glowsmith/engine/tools/sprite/spriteCommands';
import type { SpriteEditor } from '@glowsmith/engine/tools/sprite/SpriteEditor';
import { PIXEL_TOOLS } from '@glowsmith/engine/tools/sprite/SpriteEditor';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { spriteEditorMessages } from '~/locales/spriteEditor';
import { toolsMessages } from '~/locales/tools';
import { ToolGroup } from '~/views/scene/tools/ToolGroup';

import { PaletteRow } from '../frame/PaletteRow';
import { useEditorValue } from '../frame/useEditorValue';
import { useToolCommand } from '../frame/useToolCommand';

const MESSAGES = { ...toolsMessages, ...spriteEditorMessages };
const TOOL_ICONS = {
  pencil: 'pencil',
  eraser: 'eraser',
  fill: 'paint-bucket',
  line: 'slash',
  shift: 'move',
  picker: 'pipette',
} as const;

/** The drawing tools and the palette. */
export function DrawingControls({ editor }: { editor: SpriteEditor }): ReactElement {
  const translate = useTranslator(MESSAGES);
  const { promptColor } = useDialogs();
  const runCommand = useToolCommand();
  const { state, history } = editor;
  const { activeTool, isMirrored, palette, colorIndex } = useEditorValue(editor, () => ({
    activeTool: state.getState().tool,
    isMirrored: state.getState().isMirrored,
    palette: history.document.palette,
    colorIndex: editor.colorIndex,
  }));

  async function pickColor(
    title: string,
    applyColor: (editor: SpriteEditor, color: string) => void,
  ): Promise<void> {
    const color = await promptColor({ title, value: palette[colorIndex], hasAlpha: true });
    if (color) await runCommand(() => applyColor(editor, color));
  }

  return (
    <>
      <ToolGroup style={styles.tools}>
        {PIXEL_TOOLS.map((tool) => (
          <IconButton
            key={tool}
            icon={TOOL_ICONS[tool]}
            accessibilityLabel={translate(tool)}
            isSelected={tool === activeTool}
            onPress={() => state.setState({ tool })}
          />
        ))}
        <IconButton
          icon="carets-from-axis-dashed-vertical"
          accessibilityLabel={translate('mirror')}
          isSelected={isMirrored}
          onPress={() => state.setState({ isMirrored: !isMirrored })}
        />
      </ToolGroup>
      <PaletteRow
        palette={palette}
        rowCount={2}
        selectedIndex={colorIndex}
        onSelect={(index) => editor.selectColor(index)}
      >
        <IconButton
          icon="plus"
          accessibilityLabel={translate('otherColor')}
          onPress={() => pickColor(translate('otherColor'), addColor)}
        />
        <IconButton
          icon="palette"
          accessibilityLabel={translate('changeColor')}
          onPress={() => pickColor(translate('changeColor'), replaceColor)}
        />
      </PaletteRow>
    </>
  );
}

const styles = StyleSheet.create({ tools: { justifyContent: 'space-between' } });
