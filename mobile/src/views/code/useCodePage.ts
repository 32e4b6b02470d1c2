import type { AppChannel } from '@glowsmith/engine/channel/Channel';
import type { EndpointHandlers } from '@glowsmith/engine/channel/protocol';
import type { CodeEditorProtocol } from '@glowsmith/engine/codeEditor/codeEditorProtocol';
import { codeEditorProtocol } from '@glowsmith/engine/codeEditor/codeEditorProtocol';
import { ScriptSynchronizer } from '@glowsmith/engine/codeEditor/ScriptSynchronizer';
import { useEffect, useRef } from 'react';

import { useEditorState } from '~/contexts/EditorStateContext';
import { useCurrentProject } from '~/contexts/ProjectContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import type { HostedPage } from '~/services/pages/usePage';
import { usePage } from '~/services/pages/usePage';

import { useCodeViewStore } from './codeViewState';
import { useEditorAppearance } from './useEditorAppearance';

export type CodeChannel = AppChannel<CodeEditorProtocol>;
type ViewHandlers = Pick<
  EndpointHandlers<CodeEditorProtocol['app']>,
  'countMatches' | 'pressShortcut'
>;

/** Hosts the code-editor page, and sends it the whole state again after each load. */
export function useCodePage(
  openPath: string,
  viewHandlers: ViewHandlers,
): HostedPage<CodeEditorProtocol> {
  const { session, editorStore } = useCurrentProject();
  const codeViewStore = useCodeViewStore();
  const appearance = useEditorAppearance();
  const customBlocks = useProjectSelector((reader) => reader.listRecords('customBlock'));
  const target = useEditorState((state) => state.navigationTarget);
  const synchronizerRef = useRef<ScriptSynchronizer>(null);
  const page = usePage<CodeEditorProtocol>({
    name: 'codeEditor',
    protocol: codeEditorProtocol,
    accessibilityLabel: appearance.accessibilityLabel,
    handlers: {
      ...viewHandlers,
      editText: (edit) => synchronizerRef.current?.applyPageEdit(edit),
      moveCursor: ({ path, offset }) =>
        void codeViewStore.getState().cursorOffsetsByPath.set(path, offset),
    },
  });
  const { channel } = page;

  useEffect(() => channel?.sendEvent('setAppearance', appearance), [channel, appearance]);

  useEffect(() => {
    channel?.sendEvent(
      'setCustomBlocks',
      customBlocks.map(({ name, params, returnType }) => ({
        name,
        parameters: params,
        returns: returnType,
      })),
    );
  }, [channel, customBlocks]);

  useEffect(() => {
    if (!channel) return undefined;
    synchronizerRef.current = new ScriptSynchronizer(session, (updates) =>
      channel.sendEvent('updateFiles', updates),
    );
    return synchronizerRef.current.start();
  }, [channel, session]);

  useEffect(() => {
    const cursorOffset = codeViewStore.getState().cursorOffsetsByPath.get(openPath) ?? 0;
    channel?.sendEvent('showFile', { path: openPath, cursorOffset });
  }, [channel, codeViewStore, openPath]);

  useEffect(() => {
    if (target?.type !== 'script') return;
    const script = session.store.findRecord('script', target.scriptId);
    // The position is revealed in a later run, once the page is ready and shows that file.
    if (script && script.path !== openPath)
      return codeViewStore.setState({ openPath: script.path });
    if (!channel) return;
    if (script && target.line)
      channel.sendEvent('revealPosition', { line: target.line, column: target.column ?? 1 });
    editorStore.getState().clearNavigationTarget();
  }, [channel, codeViewStore, editorStore, openPath, session, target]);

  return page;
}
