import type { SpriteDocument } from '@glowsmith/engine/tools/sprite/spriteDocument';
import { addFrame } from '@glowsmith/engine/tools/sprite/spriteCommands';
import type { SpriteEditor } from '@glowsmith/engine/tools/sprite/SpriteEditor';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useTranslator } from '~/hooks/useTranslator';
import { spriteEditorMessages } from '~/locales/spriteEditor';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ScrollRow } from '../frame/ScrollRow';
import { useEditorValue } from '../frame/useEditorValue';
import { useToolCommand } from '../frame/useToolCommand';
import { FramePicture } from './FramePicture';

function AnimationPreview({
  document: { frames, framesPerSecond, size, palette },
}: {
  document: SpriteDocument;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(spriteEditorMessages);
  const [isPlaying, setIsPlaying] = useState(false);
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setTickCount((count) => count + 1), 1000 / framesPerSecond);
    return () => clearInterval(timer);
  }, [isPlaying, framesPerSecond]);

  return (
    <Touchable
      accessibilityLabel={translate(isPlaying ? 'pause' : 'play')}
      onPress={() => setIsPlaying(!isPlaying)}
      style={[styles.tile, styles.preview]}
    >
      {isPlaying ? (
        <FramePicture frame={frames[tickCount % frames.length]} size={size} palette={palette} />
      ) : (
        <Icon name="play" color="accent" isFilled />
      )}
    </Touchable>
  );
}

export function FrameStrip({ editor }: { editor: SpriteEditor }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(spriteEditorMessages);
  const runCommand = useToolCommand();
  // The pictures follow a stroke once it ends.
  const document = useStore(editor.history.state, ({ committedDocument }) => committedDocument);
  const selectedIndex = useEditorValue(editor, ({ frameIndex }) => frameIndex);
  return (
    <View style={styles.strip}>
      {document.frames.length > 1 && <AnimationPreview document={document} />}
      <View style={styles.scroller}>
        <ScrollRow>
          {document.frames.map((frame, frameIndex) => (
            <Touchable
              key={frameIndex}
              accessibilityLabel={translate('frameNumber', { number: frameIndex + 1 })}
              aria-selected={frameIndex === selectedIndex}
              onPress={() => editor.state.setState({ frameIndex })}
              style={[styles.tile, frameIndex === selectedIndex && styles.selectedTile]}
            >
              <FramePicture frame={frame} size={document.size} palette={document.palette} />
            </Touchable>
          ))}
          <Touchable
            accessibilityLabel={translate('addFrame')}
            onPress={() => runCommand(() => addFrame(editor))}
            style={[styles.tile, styles.addTile]}
          >
            <Icon name="plus" color="accent" />
          </Touchable>
        </ScrollRow>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 10 },
  scroller: { flex: 1, overflow: 'hidden' },
  tile: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent },
  preview: { borderColor: colors.outline, backgroundColor: colors.selectedFill },
  addTile: { borderStyle: 'dashed', backgroundColor: 'transparent' },
}));
