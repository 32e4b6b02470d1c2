import type { AppError } from '@glowsmith/engine/errors/AppError';
import type { ProjectSummary } from '@glowsmith/engine/project/storage/projectSummary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Badge } from '~/atoms/Badge';
import { Card } from '~/atoms/Card';
import { Touchable } from '~/atoms/Touchable';
import { useLanguage } from '~/contexts/SettingsContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { homeMessages } from '~/locales/home';
import { projectOptionMessages } from '~/locales/projectOptions';
import { RADII } from '~/theme/theme';
import { formatRelativeTime } from '~/utils/formatRelativeTime';

import { ProjectMenuButton } from './ProjectMenuButton';
import { ProjectThumbnail } from './ProjectThumbnail';
import type { ProjectActions } from './useProjectActions';

export function ProjectRow({
  summary,
  actions,
}: {
  summary: ProjectSummary;
  actions: ProjectActions;
}): ReactElement {
  const translate = useTranslator(homeMessages);
  const translateOption = useTranslator(projectOptionMessages);
  const getErrorText = useErrorText();
  const language = useLanguage();
  const { project, error, localId, updatedAt } = summary;
  const name = project?.name ?? translate('damagedProject');
  // Opening a damaged project shows the full error, which names the file.
  const describeDamage = (cause: AppError): string =>
    cause.code === 'project.formatTooNew' ? getErrorText(cause) : translate('damagedHint');
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        accessibilityLabel={name}
        onPress={() => actions.openProject(localId)}
        onLongPress={() => actions.showProjectMenu(summary)}
        style={styles.content}
      >
        <ProjectThumbnail summary={summary} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          {project && (
            <View style={styles.badges}>
              <Badge label={translateOption(project.dimension)} />
              <Badge label={translateOption(project.scriptMode)} />
            </View>
          )}
          <AppText variant="caption" color={error ? 'error' : 'mutedText'}>
            {error
              ? describeDamage(error)
              : translate('edited', { time: formatRelativeTime(updatedAt, language) })}
          </AppText>
        </View>
      </Touchable>
      <ProjectMenuButton summary={summary} actions={actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    paddingEnd: 0,
  },
  thumbnail: { width: 104, height: 78, borderRadius: RADII.small },
  texts: { flex: 1, gap: 4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
