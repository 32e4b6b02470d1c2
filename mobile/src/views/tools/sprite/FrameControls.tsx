import {
  addFrame,
  flipFrame,
  moveFrame,
  removeFrame,
  resizeCanvas,
} from '@glowsmith/engine/tools/sprite/spriteCommands';
import { MAX_FRAMES_PER_SECOND, SPRITE_SIZES } from '@glowsmith/engine/tools/sprite/spriteDocument';
import type { SpriteEditor } from '@glowsmith/engine/tools/sprite/SpriteEditor';
import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import type { MenuAction } from '~/components/overlays/ActionMenu';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { spriteEditorMessages } from '~/locales/spriteEditor';
import { toolsMessages } from '~/locales/tools';

import { PanelHeading } from '../frame/PanelHeading';
import { SliderRow } from '../frame/SliderRow';
import { useEditorValue } from '../frame/useEditorValue';
import { useToolCommand } from '../frame/useToolCommand';
import { FrameStrip } from './FrameStrip';

const MESSAGES = { ...commonMessages, ...toolsMessages, ...spriteEditorMessages };
const FRAME_RATE_LIMITS = { min: 1, max: MAX_FRAMES_PER_SECOND, step: 1, isInteger: true };

/** The frames, their speed and their size. */
export function FrameControls({ editor }: { editor: SpriteEditor }): ReactElement {
  const translate = useTranslator(MESSAGES);
  const { showActionMenu } = useDialogs();
  const runCommand = useToolCommand();
  const { history, state } = editor;
  const { size, framesPerSecond, frameCount, showsOnionSkin } = useEditorValue(editor, () => ({
    size: history.document.size,
    framesPerSecond: history.document.framesPerSecond,
    frameCount: history.document.frames.length,
    showsOnionSkin: state.getState().showsOnionSkin,
  }));

  function showFrameMenu(): void {
    const { frameIndex } = editor;
    const actions: (MenuAction | false)[] = [
      {
        label: translate('flipX'),
        icon: 'arrow-left-right',
        onPress: () => flipFrame(editor, 'x'),
      },
      { label: translate('flipY'), icon: 'arrow-up-down', onPress: () => flipFrame(editor, 'y') },
      frameIndex > 0 && {
        label: translate('moveEarlier'),
        icon: 'chevron-left',
        onPress: () => moveFrame(editor, frameIndex - 1),
      },
      frameIndex < frameCount - 1 && {
        label: translate('moveLater'),
        icon: 'chevron-right',
        onPress: () => moveFrame(editor, frameIndex + 1),
      },
      {
        label: translate(frameCount > 1 ? 'delete' : 'clear'),
        icon: 'trash',
        isDestructive: true,
        onPress: () => removeFrame(editor),
      },
    ];
    showActionMenu({
      title: translate('frameNumber', { number: frameIndex + 1 }),
      actions: actions.filter((action) => action !== false),
    });
  }

  return (
    <>
      <PanelHeading title={translate('frames')}>
        {frameCount > 1 && (
          <IconButton
            icon="blend"
            accessibilityLabel={translate('onionSkin')}
            isSelected={showsOnionSkin}
            onPress={() => state.setState({ showsOnionSkin: !showsOnionSkin })}
          />
        )}
        <IconButton
          icon="copy-plus"
          accessibilityLabel={translate('duplicateFrame')}
          onPress={() => runCommand(() => addFrame(editor, editor.frame))}
        />
        <IconButton
          icon="ellipsis-vertical"
          accessibilityLabel={translate('moreActions')}
          onPress={showFrameMenu}
        />
      </PanelHeading>
      <FrameStrip editor={editor} />
      {frameCount > 1 && (
        <SliderRow
          label={translate('framesPerSecond')}
          value={framesPerSecond}
          limits={FRAME_RATE_LIMITS}
          history={history}
          onChange={(value) => history.updateDocument({ framesPerSecond: value })}
        />
      )}
      <PanelHeading title={translate('size')} />
      <SegmentedControl
        accessibilityLabel={translate('size')}
        options={SPRITE_SIZES.map((value) => ({ value, label: `${value}` }))}
        value={size}
        onChange={(value) => runCommand(() => resizeCanvas(editor, value))}
      />
    </>
  );
}
