import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Icon } from '~/atoms/Icon';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { guideMessages } from '~/locales/guide';
import type { Preference } from '~/services/storedPreferences';
import { readPreference, writePreference } from '~/services/storedPreferences';
import { createThemedStyles } from '~/theme/ThemeContext';
import { usePlayTestState } from '~/views/play/PlayTestContext';

import { GUIDE_STEPS, GuideProgress } from './GuideProgress';

const FINISHED_PREFERENCE: Preference<boolean> = {
  key: 'isGuideFinished',
  schema: z.boolean(),
  defaultValue: false,
};
const QUERY_KEY = [FINISHED_PREFERENCE.key];

/** Names the next of four first steps, until the last one is taken or the user skips them. */
export function FirstRunGuide(): ReactElement | null {
  const { preferences } = useServices();
  const { showError } = useToast();
  const queryClient = useQueryClient();
  const { data: isFinished = true } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPreference(preferences, FINISHED_PREFERENCE),
    staleTime: Infinity,
  });
  const finishGuide = useCallback(() => {
    queryClient.setQueryData(QUERY_KEY, true);
    writePreference(preferences, FINISHED_PREFERENCE, true).catch(showError);
  }, [queryClient, preferences, showError]);
  return isFinished ? null : <GuideBar onFinish={finishGuide} />;
}

function GuideBar({ onFinish }: { onFinish(): void }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(guideMessages);
  const { store } = useProjectSession();
  const progress = useMemo(() => new GuideProgress(store), [store]);
  const stepIndex = useSyncExternalStore(progress.subscribe, progress.getStepIndex);
  const isPlaying = usePlayTestState((state) => state.phase === 'running');
  const { key, icon } = GUIDE_STEPS[stepIndex];
  useEffect(() => {
    if (isPlaying && key === 'play') onFinish();
  }, [isPlaying, key, onFinish]);
  return (
    <View style={styles.bar}>
      <Icon name={icon} color="accent" />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="captionStrong" color="accent">
          {translate('progress', { step: stepIndex + 1, total: GUIDE_STEPS.length })}
        </AppText>
        <AppText variant="caption">{translate(key)}</AppText>
      </View>
      <Button variant="text" label={translate('skip')} onPress={onFinish} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    paddingVertical: 2,
    backgroundColor: colors.selectedFill,
  },
  texts: { flex: 1 },
}));
