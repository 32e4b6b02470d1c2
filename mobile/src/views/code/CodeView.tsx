import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '~/components/EmptyState';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { logicMessages } from '~/locales/logic';
import { EditorTopBar } from '~/views/editor/EditorTopBar';
import { ProblemPanel } from '~/views/logic/ProblemPanel';
import { useLogicSwitcher } from '~/views/logic/useLogicSwitcher';

import { useCodeViewStore } from './codeViewState';
import { ScriptEditor } from './ScriptEditor';
import { useCreateScript } from './useCreateScript';

export function CodeView(): ReactElement {
  const translate = useTranslator(codeMessages);
  const translateLogic = useTranslator(logicMessages);
  const openSwitcher = useLogicSwitcher();
  const createScript = useCreateScript();
  const paths = useProjectSelector((reader) =>
    reader
      .listRecords('script')
      .map(({ path }) => path)
      .sort(),
  );
  const requestedPath = useStore(useCodeViewStore(), (state) => state.openPath);
  const openPath = paths.find((path) => path === requestedPath) ?? paths.at(0);
  return (
    <View style={styles.fill}>
      <EditorTopBar title={translateLogic('scripts')} onTitlePress={openSwitcher} />
      {openPath ? (
        <ScriptEditor paths={paths} openPath={openPath} />
      ) : (
        <>
          <ScrollView contentContainerStyle={styles.emptyContent}>
            <EmptyState
              icon="code"
              title={translate('emptyTitle')}
              message={translate('emptyMessage')}
              action={{
                label: translate('newScript'),
                icon: 'plus',
                onPress: () => createScript(),
              }}
            />
          </ScrollView>
          <ProblemPanel />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, emptyContent: { flexGrow: 1 } });
