import type { ReactElement, ReactNode } from 'react';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { Touchable } from '~/atoms/Touchable';
import { useCompileProblems } from '~/hooks/useCompileProblems';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { MIN_TOUCH_SIZE } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

/** This much of the previous tab stays in sight, to show that the row scrolls. */
const PREVIOUS_TAB_WIDTH = 40;

interface FileTabsProps {
  paths: readonly string[];
  openPath: string;
  onOpen(path: string): void;
  actions: ReactNode;
}

export function FileTabs({ paths, openPath, onOpen, actions }: FileTabsProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(codeMessages);
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const errorPaths = new Set(
    useCompileProblems().flatMap(({ severity, location }) =>
      severity === 'error' && 'path' in location ? location.path : [],
    ),
  );
  const openTabOffset = tabOffsets[openPath] ?? 0;
  useEffect(
    () => scrollRef.current?.scrollTo({ x: Math.max(0, openTabOffset - PREVIOUS_TAB_WIDTH) }),
    [openTabOffset],
  );

  function renderTab(path: string): ReactElement {
    const name = path.slice('scripts/'.length);
    const isOpen = path === openPath;
    return (
      <Touchable
        key={path}
        role="tab"
        aria-selected={isOpen}
        accessibilityLabel={errorPaths.has(path) ? translate('fileWithErrors', { name }) : name}
        onPress={() => onOpen(path)}
        onLayout={({ nativeEvent: { layout } }) =>
          setTabOffsets((offsets) => ({ ...offsets, [path]: layout.x }))
        }
        style={[styles.tab, isOpen && styles.openTab]}
      >
        <AppText
          variant="label"
          color={isOpen ? 'text' : 'mutedText'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        {errorPaths.has(path) && <View style={styles.errorDot} />}
      </Touchable>
    );
  }

  return (
    <DirectionView direction="ltr" style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {paths.map(renderTab)}
      </ScrollView>
      {actions}
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.sheet : colors.background,
  },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingTop: 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  openTab: {
    borderColor: colors.accent,
    backgroundColor: isDark ? colors.background : colors.sheet,
  },
  name: { flexShrink: 1, fontSize: 13 },
  errorDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.error },
}));
