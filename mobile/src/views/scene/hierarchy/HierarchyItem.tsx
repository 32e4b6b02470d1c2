import type { HierarchyRow } from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import type { ReactElement } from 'react';
import { memo } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { Touchable } from '~/atoms/Touchable';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ElementThumbnail } from '../thumbnails/ElementThumbnail';
import { getIndent, ROW_HEIGHT } from './rowMetrics';

export interface RowHandlers {
  onPress(id: string): void;
  onToggle(id: string): void;
  onLongPress(id: string, event: GestureResponderEvent): void;
  onPressOut(): void;
}

export const HierarchyItem = memo(function HierarchyItem({
  row,
  handlers,
}: {
  row: HierarchyRow;
  handlers: RowHandlers;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(sceneMessages);
  const applyEdit = useApplyEdit();
  const { id, depth, hasChildren, isExpanded } = row;
  const isSelected = useEditorState((state) => state.selectedElementIds.includes(id));
  // Only these fields are read, so a drag on the canvas does not render the row.
  const { name, visible, locked, isInstance } = useProjectSelector((reader) => {
    const element = reader.findRecord('element', id);
    return {
      name: element?.name ?? '',
      visible: element?.visible ?? true,
      locked: element?.locked ?? false,
      isInstance: !!element?.prefabId,
    };
  });
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        accessibilityLabel={name}
        aria-selected={isSelected}
        style={[styles.main, { paddingStart: 8 + getIndent(depth) }, !visible && styles.hidden]}
        onPress={() => handlers.onPress(id)}
        onLongPress={(event) => handlers.onLongPress(id, event)}
        onPressOut={handlers.onPressOut}
        delayLongPress={350}
      >
        <ElementThumbnail elementId={id} size={32} />
        <AppText
          variant="label"
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        {isInstance && <Icon name="package" size={14} color="accent" />}
      </Touchable>
      {hasChildren && (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-right'}
          color="mutedText"
          accessibilityLabel={translate(isExpanded ? 'collapseNamed' : 'expandNamed', { name })}
          onPress={() => handlers.onToggle(id)}
        />
      )}
      {(locked || isSelected) && (
        <IconButton
          icon={locked ? 'lock' : 'lock-open'}
          color={locked ? 'warning' : 'mutedText'}
          accessibilityLabel={translate(locked ? 'unlockNamed' : 'lockNamed', { name })}
          onPress={() =>
            applyEdit((transaction) => updateElement(transaction, id, { locked: !locked }))
          }
        />
      )}
      <IconButton
        icon={visible ? 'eye' : 'eye-off'}
        color={visible ? 'mutedText' : 'warning'}
        accessibilityLabel={translate(visible ? 'hideNamed' : 'showNamed', { name })}
        onPress={() =>
          applyEdit((transaction) => updateElement(transaction, id, { visible: !visible }))
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 8,
    borderRadius: RADII.control,
  },
  selectedRow: { backgroundColor: colors.selectedFill },
  // A drag ends if the view that it began on unmounts, as a child can when the row is recycled.
  main: {
    pointerEvents: 'box-only',
    flex: 1,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  hidden: { opacity: 0.65 },
  name: { flexShrink: 1 },
}));
