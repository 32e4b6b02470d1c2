import type { BooleanOperator } from '@glowsmith/engine/tools/model/modelCommands';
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

import type { IconName } from '~/atoms/Icon';
import { useDialogs } from '~/contexts/DialogContext';
import { useProgressDialog } from '~/hooks/useProgressDialog';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { modelMakerMessages } from '~/locales/modelMaker';
import { sceneMessages } from '~/locales/scene';
import { toolsMessages } from '~/locales/tools';
import { createBooleanOperator } from '~/services/worker/createBooleanOperator';
import { useWorkerTasks } from '~/services/worker/workerTasks';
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
  const runWorkerTask = useWorkerTasks();
  const runWithProgress = useProgressDialog();

  function createAction(
    labelKey: keyof typeof MESSAGES,
    icon: IconName,
    command: (editor: ModelEditor) => unknown,
  ): Tile {
    return { label: translate(labelKey), icon, onPress: () => runCommand(() => command(editor)) };
  }

  /** The dialog keeps the model from changing while the worker page computes. */
  function createBooleanAction(
    labelKey: 'union' | 'subtract',
    icon: IconName,
    command: (editor: ModelEditor, operator: BooleanOperator) => Promise<void>,
  ): Tile {
    const description = { title: translate(labelKey), message: translate('computingShape') };
    return createAction(labelKey, icon, () =>
      runWithProgress(description, (signal) =>
        command(editor, createBooleanOperator(runWorkerTask, signal)),
      ),
    );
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
    createBooleanAction('union', 'squares-unite', uniteSelectedParts),
    createBooleanAction('subtract', 'squares-subtract', subtractSelectedParts),
    {
      ...createAction('delete', 'trash', () => replaceSelectedParts(editor, [])),
      tint: colors.error,
    },
  ];
  return <TileRow tiles={tiles} />;
}
