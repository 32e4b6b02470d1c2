import type { ErrorCode } from '@glowsmith/engine/errors/AppError';
import { AppError } from '@glowsmith/engine/errors/AppError';
import { errorMessages } from '@glowsmith/engine/locales/errorMessages';
import type { PlayerLogEntry } from '@glowsmith/engine/player/playerProtocol';

import { useErrorText } from '~/hooks/useErrorText';
import { useShowSource } from '~/hooks/useShowSource';
import { useTranslator } from '~/hooks/useTranslator';
import { playMessages } from '~/locales/play';
import { prefixSourceName } from '~/services/play/sourcePositions';

import { usePlayTest } from './PlayTestContext';

export interface LogEntryView {
  text: string;
  /** Stops the game and opens the line or the block. */
  action?: { label: string; onPress(): void };
}

export function useLogEntryDescriber(): (entry: PlayerLogEntry) => LogEntryView {
  const playTest = usePlayTest();
  const translate = useTranslator(playMessages);
  const getErrorText = useErrorText();
  const showSource = useShowSource();
  return ({ message, code, parameters, location }) => {
    const text =
      code && Object.hasOwn(errorMessages, code)
        ? getErrorText(new AppError(code as ErrorCode, parameters))
        : message;
    if (!location) return { text };
    return {
      text: prefixSourceName(location, text),
      action: {
        label: translate('path' in location ? 'goToLine' : 'goToBlock'),
        onPress() {
          playTest.stopGame();
          showSource(location);
        },
      },
    };
  };
}
