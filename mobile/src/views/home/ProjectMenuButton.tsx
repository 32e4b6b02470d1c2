import type { ProjectSummary } from '@glowsmith/engine/project/storage/projectSummary';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { homeMessages } from '~/locales/home';
import { MIN_TOUCH_SIZE } from '~/theme/theme';
import { useTheme } from '~/theme/ThemeContext';

import type { ProjectActions } from './useProjectActions';

/** Becomes a spinner while its project opens. */
export function ProjectMenuButton({
  summary,
  actions,
}: {
  summary: ProjectSummary;
  actions: ProjectActions;
}): ReactElement {
  const translate = useTranslator(homeMessages);
  const { colors } = useTheme();
  if (actions.openingLocalId === summary.localId)
    return <ActivityIndicator color={colors.accent} style={styles.spinner} />;
  const name = summary.project?.name ?? translate('damagedProject');
  return (
    <IconButton
      icon="ellipsis-vertical"
      color="mutedText"
      accessibilityLabel={translate('projectActions', { name })}
      onPress={() => actions.showProjectMenu(summary)}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE } });
