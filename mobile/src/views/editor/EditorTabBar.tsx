import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Highlight } from '~/atoms/Highlight';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useTranslator } from '~/hooks/useTranslator';
import { editorShellMessages } from '~/locales/editorShell';
import type { EditorTab } from '~/state/editorState';
import { EDITOR_TABS } from '~/state/editorState';
import { createThemedStyles } from '~/theme/ThemeContext';

const TAB_ICONS: Record<EditorTab, IconName> = {
  scene: 'box',
  logic: 'puzzle',
  interface: 'layout-template',
  files: 'folder',
  more: 'layout-grid',
};

export function EditorTabBar({ isRail }: { isRail: boolean }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(editorShellMessages);
  const activeTab = useEditorState((state) => state.tab);
  const setTab = useEditorState((state) => state.setTab);
  return (
    <View role="tablist" style={isRail ? styles.rail : styles.bar}>
      {EDITOR_TABS.map((tab) => {
        const isActive = tab === activeTab;
        const color = isActive ? 'accent' : 'mutedText';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isActive}
            accessibilityLabel={translate(tab)}
            onPress={() => setTab(tab)}
            style={styles.tab}
          >
            <Highlight isActive={isActive} style={styles.glow} />
            <Icon name={TAB_ICONS[tab]} size={22} color={color} />
            <AppText
              isDense
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              style={styles.label}
            >
              {translate(tab)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    height: 58,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  rail: {
    width: 76,
    paddingVertical: 8,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, maxHeight: 88, alignItems: 'center', justifyContent: 'center', gap: 2 },
  glow: {
    position: 'absolute',
    width: 2,
    height: 2,
    borderRadius: 1,
    boxShadow: `0 -6px 20px 15px ${colors.accent}2E`,
  },
  label: { fontSize: 11, lineHeight: 16 },
}));
