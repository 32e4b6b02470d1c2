import { findBehavior } from '@glowsmith/engine/behaviors/behaviorRegistry';
import { layoutMessages } from '@glowsmith/engine/locales/interfaceLayouts';
import { listBehaviorControls } from '@glowsmith/engine/project/edits/behaviorEdits';
import { listScenes } from '@glowsmith/engine/project/edits/sceneEdits';
import type { ProjectReader, Transaction } from '@glowsmith/engine/project/ProjectReader';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import type { SampleWidget } from '@glowsmith/engine/ui/editor/widgetPreview';
import {
  describeGameOver,
  describeHud,
  describeMainMenu,
  describePauseMenu,
} from '@glowsmith/engine/ui/edits/layoutDescriptions';
import {
  addGameOver,
  addHud,
  addMainMenu,
  addPauseMenu,
} from '@glowsmith/engine/ui/edits/layoutEdits';
import type { ScreenControl } from '@glowsmith/engine/ui/edits/screenControls';
import {
  addScreenControls,
  describeScreenControl,
} from '@glowsmith/engine/ui/edits/screenControls';

import { useEditorState } from '~/contexts/EditorStateContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';

import type { SampleChoice } from '../previews/SampleTile';

export type AddEdit = (transaction: Transaction) => ElementRecord | undefined;

const SAMPLE_CONTROLS = [
  describeScreenControl({ widget: 'joystick', inputAction: 'move' }, []),
  describeScreenControl({ widget: 'button', inputAction: 'jump' }, []),
];

function findVariableId(
  reader: ProjectReader,
  sceneId: string,
  namePattern: RegExp,
): string | null {
  const variables = [
    ...reader.listOwnedBy('variable', sceneId),
    ...reader.listOwnedBy('variable', null),
  ];
  return (
    variables.find(({ name, type }) => type === 'number' && namePattern.test(name))?.id ?? null
  );
}

/** Lists what the scene's behaviors are played with, or else the project's first stick and first button. */
function listNeededControls(reader: ProjectReader, sceneId: string): ScreenControl[] {
  const controls = reader.listInContainer('element', sceneId).flatMap(({ behaviors }) =>
    behaviors.flatMap(({ behaviorKey, params }) => {
      const declaration = findBehavior(behaviorKey);
      return declaration ? listBehaviorControls(declaration, params) : [];
    }),
  );
  if (controls.length > 0) return controls;
  const findAction = (type: string): string =>
    reader.getProject().inputActions.find((action) => action.type === type)?.name ?? '';
  return [
    { widget: 'joystick', inputAction: findAction('stick') },
    { widget: 'button', inputAction: findAction('button') },
  ];
}

/** The ready-made screens, wired to the project's scenes and variables as far as they can be inferred. */
export function useLayoutChoices(add: (edit: AddEdit) => void): SampleChoice[] {
  const translate = useTranslator(interfaceMessages);
  const translateLayout = useTranslator(layoutMessages);
  const language = useLanguage();
  const { showToast } = useToast();
  const { store } = useProjectSession();
  const sceneId = useEditorState((state) => state.sceneId);
  const { name: title, mainSceneId } = store.getProject();
  const otherSceneId = listScenes(store).find(({ id }) => id !== sceneId)?.id;
  const options = {
    language,
    title,
    playSceneId: otherSceneId,
    menuSceneId: sceneId === mainSceneId ? null : mainSceneId,
    scoreVariableId: findVariableId(store, sceneId, /score|points|coins/i),
    healthVariableId: findVariableId(store, sceneId, /health/i),
  };
  const gameOverOptions = { ...options, title: undefined };
  const unboundOptions = { language, scoreVariableId: null, healthVariableId: null };

  function createChoice(
    key: keyof typeof layoutMessages,
    widgets: SampleWidget[],
    width: number,
    edit: AddEdit,
  ): SampleChoice {
    return {
      key,
      label: translateLayout(key),
      sample: { widgets, size: { x: width, y: width } },
      onPress: () => add(edit),
    };
  }
  return [
    createChoice('mainMenu', [describeMainMenu(options)], 820, (transaction) =>
      addMainMenu(transaction, sceneId, options),
    ),
    createChoice('hud', [describeHud(unboundOptions)], 480, (transaction) =>
      addHud(transaction, sceneId, options),
    ),
    createChoice('pauseMenu', [describePauseMenu(options)], 860, (transaction) =>
      addPauseMenu(transaction, sceneId, options),
    ),
    createChoice('gameOver', [describeGameOver({ language })], 860, (transaction) => {
      showToast({ message: translate('gameOverAdded') });
      return addGameOver(transaction, sceneId, gameOverOptions);
    }),
    createChoice('controls', SAMPLE_CONTROLS, 720, (transaction) => {
      const [control] = addScreenControls(
        transaction,
        sceneId,
        listNeededControls(transaction, sceneId),
      );
      if (!control) showToast({ message: translate('controlsExist') });
      return control;
    }),
  ];
}
