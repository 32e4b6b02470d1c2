import { Keyboard } from 'react-native';

import { useDialogs } from '~/contexts/DialogContext';
import { useCurrentProject } from '~/contexts/ProjectContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { useToast } from '~/contexts/ToastContext';
import { useProjectCompiler } from '~/hooks/useProjectCompiler';
import { useShowSource } from '~/hooks/useShowSource';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { playMessages } from '~/locales/play';
import { prefixSourceName } from '~/services/play/sourcePositions';

import { usePlayTest } from './PlayTestContext';

export interface PlayActions {
  playScene(): void;
  playGame(): void;
  restartGame(): void;
  /** Shows the first compile error, with a way to its source. */
  explainErrors(): void;
  showPlayMenu(): void;
}

export function usePlayActions(): PlayActions {
  const playTest = usePlayTest();
  const { session, editorStore } = useCurrentProject();
  const { showToast, showError } = useToast();
  const { showActionMenu, confirm } = useDialogs();
  const translate = useTranslator(playMessages);
  const translateCommon = useTranslator(commonMessages);
  const language = useLanguage();
  const compiler = useProjectCompiler();
  const showSource = useShowSource();

  async function explainErrors(): Promise<void> {
    const { describeProblem } =
      await import('@glowsmith/engine/compiler/diagnostics/describeProblem');
    const problem = compiler.getProblems().find(({ severity }) => severity === 'error');
    if (!problem) return;
    const text = prefixSourceName(problem.location, describeProblem(problem, language));
    showToast({
      tone: 'error',
      message: translate('fixToPlay', { problem: text }),
      action: { label: translate('showProblem'), onPress: () => showSource(problem.location) },
    });
  }

  function reportStart(start: Promise<boolean>): void {
    Keyboard.dismiss();
    start.then((hasStarted) => (hasStarted ? undefined : explainErrors())).catch(showError);
  }

  async function clearSavedData(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('clearSavedData'),
      message: translate('clearSavedDataMessage'),
      confirmLabel: translateCommon('clear'),
      isDestructive: true,
    });
    if (isConfirmed) await playTest.clearSavedData().catch(showError);
  }

  const playScene = () => reportStart(playTest.startGame(editorStore.getState().sceneId));
  const playGame = () => reportStart(playTest.startGame(session.store.getProject().mainSceneId));
  return {
    playScene,
    playGame,
    restartGame: () => reportStart(playTest.restartGame()),
    explainErrors,
    showPlayMenu: () =>
      showActionMenu({
        title: translate('play'),
        actions: [
          { label: translate('playScene'), icon: 'play', onPress: playScene },
          { label: translate('playGame'), icon: 'gamepad-2', onPress: playGame },
          {
            label: translate('clearSavedData'),
            icon: 'eraser',
            isDestructive: true,
            onPress: clearSavedData,
          },
        ],
      }),
  };
}
