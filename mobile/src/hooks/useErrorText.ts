import { describeError } from '@glowsmith/engine/errors/describeError';
import { useCallback } from 'react';

import { useLanguage } from '~/contexts/SettingsContext';

/** Returns a function that describes any thrown value in the user's language. */
export function useErrorText(): (error: unknown) => string {
  const language = useLanguage();
  return useCallback((error) => describeError(error, language), [language]);
}
