import type {
  CodeSearchQuery,
  EditorCommand,
  MatchCount,
} from '@glowsmith/engine/codeEditor/codeEditorProtocol';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsCompactHeight } from '~/hooks/useWindowClass';
import { codeMessages } from '~/locales/code';
import { commonMessages } from '~/locales/common';
import { useIsKeyboardVisible } from '~/views/editor/useIsKeyboardVisible';
import { LogicLayout } from '~/views/logic/LogicLayout';
import { ProblemPanel } from '~/views/logic/ProblemPanel';

import { useCodeViewStore } from './codeViewState';
import { FileTabs } from './FileTabs';
import { FindBar } from './FindBar';
import { SymbolRow } from './SymbolRow';
import { useCodePage } from './useCodePage';
import { useCreateScript } from './useCreateScript';
import { useScriptActions } from './useScriptActions';

const EMPTY_QUERY: CodeSearchQuery = { search: '', replace: '', caseSensitive: false };

export function ScriptEditor({
  paths,
  openPath,
}: {
  paths: readonly string[];
  openPath: string;
}): ReactElement {
  const { history } = useProjectSession();
  const translate = useTranslator(codeMessages);
  const translateCommon = useTranslator(commonMessages);
  const codeViewStore = useCodeViewStore();
  const createScript = useCreateScript();
  const isCompactHeight = useIsCompactHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [searchQuery, setSearchQuery] = useState<CodeSearchQuery | null>(null);
  const [matchCount, setMatchCount] = useState<MatchCount>({ currentNumber: 0, total: 0 });
  const openSearch = (): void => setSearchQuery((query) => query ?? EMPTY_QUERY);
  const { goToDefinition, showScriptMenu } = useScriptActions(openPath, openSearch);
  const { channel, error, pageView, reloadPage } = useCodePage(openPath, {
    countMatches: setMatchCount,
    pressShortcut(shortcut): void {
      if (shortcut === 'undo' || shortcut === 'redo') history[shortcut]();
      else if (shortcut === 'find') openSearch();
      else if (channel) goToDefinition(channel);
    },
  });
  const runCommand = (command: EditorCommand): void => channel?.sendEvent('runCommand', command);
  // The page starts each file that it shows with no search.
  useEffect(
    () => channel?.sendEvent('setSearchQuery', searchQuery),
    [channel, openPath, searchQuery],
  );

  const tabs = (
    <FileTabs
      paths={paths}
      openPath={openPath}
      onOpen={(path) => codeViewStore.setState({ openPath: path })}
      actions={
        <>
          <IconButton
            icon="plus"
            color="mutedText"
            accessibilityLabel={translate('newScript')}
            onPress={createScript}
          />
          <IconButton
            icon="ellipsis-vertical"
            accessibilityLabel={translateCommon('moreActions')}
            isDisabled={!channel}
            onPress={() => channel && showScriptMenu(channel)}
          />
        </>
      }
    />
  );
  const tools = searchQuery ? (
    <FindBar
      query={searchQuery}
      matchCount={matchCount}
      onChange={setSearchQuery}
      onRunCommand={runCommand}
    />
  ) : (
    <SymbolRow
      onTypeText={(text) => channel?.sendEvent('typeText', text)}
      onRunCommand={runCommand}
    />
  );
  // The error panel collapses while the code has little height, and on a phone in landscape yields to the keyboard.
  const isCompact = isCompactHeight || isKeyboardVisible || searchQuery !== null;
  const hasProblemPanel = !(isCompactHeight && isKeyboardVisible);
  return (
    <LogicLayout segments={tabs} hasFlushSegments tools={tools}>
      <View style={styles.fill}>
        {pageView}
        {!channel && (
          <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.cover}>
            {error ? <ErrorState error={error} onRetry={reloadPage} /> : <LoadingState />}
          </ScrollView>
        )}
      </View>
      {hasProblemPanel && <ProblemPanel key={String(isCompact)} isInitiallyExpanded={!isCompact} />}
    </LogicLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, cover: { flexGrow: 1 } });
