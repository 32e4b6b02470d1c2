import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '~/atoms/AppText';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useRecord } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ElementThumbnail } from '../thumbnails/ElementThumbnail';
import { getIndent, ROW_HEIGHT } from './rowMetrics';
import type { RowDragStore } from './useRowDrag';

/** Shows the dragged element at the finger, and a line or a frame where it would land. */
export function DropIndicator({ dragStore }: { dragStore: RowDragStore }): ReactElement | null {
  const drag = useStore(dragStore);
  const styles = useStyles();
  const translate = useTranslator(sceneMessages);
  const name = useRecord('element', drag?.elementId ?? null)?.name;
  const total = useEditorState((state) => state.selectedElementIds.length);
  if (!drag) return null;
  const { elementId, pointerY, targetY, target } = drag;
  return (
    <View style={styles.layer}>
      {target.placement === 'inside' ? (
        <View style={[styles.frame, { top: targetY }]} />
      ) : (
        <View
          style={[
            styles.line,
            {
              top: targetY + (target.placement === 'after' ? ROW_HEIGHT - 2 : 0),
              start: 16 + getIndent(target.depth),
            },
          ]}
        />
      )}
      <View style={[styles.label, { top: Math.max(0, pointerY - ROW_HEIGHT - 12) }]}>
        <ElementThumbnail elementId={elementId} size={28} />
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {total > 1 ? translate('selectedCount', { total }) : name}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    left: 8,
    right: 8,
    height: ROW_HEIGHT,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  line: {
    position: 'absolute',
    end: 16,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  label: {
    position: 'absolute',
    end: 24,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 6,
    paddingEnd: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: elevation,
  },
  name: { flexShrink: 1 },
}));
