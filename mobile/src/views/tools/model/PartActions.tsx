import {
  duplicateParts,
  flipParts,
  groupParts,
  mirrorParts,
  replaceSelectedParts,
  subtractSelectedParts,
  ungroupParts,
  uniteSelectedParts,
} from '@glowsmith/engine/tools/model/modelCommands';
import type { Part } from '@glowsmith/engine/tools/model/modelDocument';
import type { ModelEditor } from '@glowsmith/engine/tools/model/ModelEditor';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '~/atoms/Icon';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { modelMakerMessages } from '~/locales/modelMaker';
import { sceneMessages } from '~/locales/scene';
import { toolsMessages } from '~/locales/tools';
import { useTheme } from '~/theme/ThemeContext';

import type { Tile } from '../frame/TileRow';
import { TileRow } from '../frame/TileRow';
import { useToolCommand } from '../frame/useToolCommand';

const MESSAGES = { ...commonMessages, ...sceneMessages, ...toolsMessages, ...modelMakerMessages };

function enterFaceMode({ state, selection }: ModelEditor): void {
  state.setState({ isMultiSelecting: false, gizmoMode: 'move' });
  selection.setState({ isFaceMode: true });
}

/** The commands for `parts`, which are selected. */
export function PartActions({
  editor,
  parts,
}: {
  editor: ModelEditor;
  parts: readonly Part[];
}): ReactElement {
  const translate = useTranslator(MESSAGES);
  const { colors } = useTheme();
  const { showActionMenu } = useDialogs();
  const runCommand = useToolCommand();
  const [isBusy, setIsBusy] = useState(false);

  function createAction(
    labelKey: keyof typeof MESSAGES,
    icon: IconName,
    command: (editor: ModelEditor) => unknown,
  ): Tile {
    return { label: translate(labelKey), icon, onPress: () => runCommand(() => command(editor)) };
  }

  /** A boolean operation blocks the JavaScript thread, so the spinner is mounted first. */
  async function runWithSpinner(command: (editor: ModelEditor) => Promise<void>): Promise<void> {
    setIsBusy(true);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    await command(editor).finally(() => setIsBusy(false));
  }

  function showMirrorMenu(): void {
    showActionMenu({
      title: translate('mirror'),
      actions: [
        createAction('mirrorX', 'copy-plus', () => mirrorParts(editor, 'x')),
        createAction('mirrorZ', 'copy-plus', () => mirrorParts(editor, 'z')),
        createAction('flipX', 'arrow-left-right', () => flipParts(editor, 'x')),
        createAction('flipY', 'arrow-up-down', () => flipParts(editor, 'y')),
        createAction('flipZ', 'move-diagonal', () => flipParts(editor, 'z')),
      ],
    });
  }

  const isOneGroup = parts.every(({ groupId }) => groupId !== null && groupId === parts[0].groupId);
  const groupAction = isOneGroup
    ? createAction('ungroup', 'ungroup', ungroupParts)
    : createAction('group', 'group', groupParts);
  const tiles = [
    createAction('duplicate', 'copy', duplicateParts),
    createAction('mirror', 'carets-from-axis-dashed-vertical', showMirrorMenu),
    parts.length > 1 ? groupAction : createAction('faces', 'square-mouse-pointer', enterFaceMode),
    createAction('union', 'squares-unite', () => runWithSpinner(uniteSelectedParts)),
    createAction('subtract', 'squares-subtract', () => runWithSpinner(subtractSelectedParts)),
    {
      ...createAction('delete', 'trash', () => replaceSelectedParts(editor, [])),
      tint: colors.error,
    },
  ];
  return (
    <View>
      <TileRow tiles={tiles} isDisabled={isBusy} />
      {isBusy && (
        <ActivityIndicator
          aria-label={translate('loading')}
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
