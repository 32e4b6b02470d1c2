import type { InterfaceEditor } from '@glowsmith/engine/ui/editor/InterfaceEditor';
import type { EditorWidget } from '@glowsmith/engine/ui/editor/WidgetTree';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '~/atoms/Chip';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useSettledRevision } from '~/views/scene/useSettledRevision';

/** One chip for each hidden top-level widget, such as a pause menu. Selecting one shows it for editing. */
export function HiddenWidgetChips({ editor }: { editor: InterfaceEditor }): ReactElement {
  useSettledRevision();
  useEditorState((state) => state.selectedElementIds);
  const hiddenWidgets = (editor.tree.root.children as EditorWidget[]).filter(
    ({ record }) => !record.visible,
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.chips}
    >
      {hiddenWidgets.map(({ record, isVisible }) => (
        <Chip
          key={record.id}
          label={record.name}
          icon={isVisible ? 'eye' : 'eye-off'}
          isSelected={isVisible}
          onPress={() => editor.selection.setIds(isVisible ? [] : [record.id])}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 }, chips: { gap: 6 } });
