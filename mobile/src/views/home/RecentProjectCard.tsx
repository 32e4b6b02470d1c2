import type { ProjectSummary } from '@glowsmith/engine/project/storage/projectSummary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { IconButton } from '~/atoms/IconButton';
import { Touchable } from '~/atoms/Touchable';
import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { homeMessages } from '~/locales/home';
import { projectOptionMessages } from '~/locales/projectOptions';
import { formatRelativeTime } from '~/utils/formatRelativeTime';

import { ProjectMenuButton } from './ProjectMenuButton';
import { ProjectThumbnail } from './ProjectThumbnail';
import type { ProjectActions } from './useProjectActions';

interface RecentProjectCardProps {
  summary: Extract<ProjectSummary, { error: null }>;
  actions: ProjectActions;
  thumbnailHeight: number;
}

export function RecentProjectCard({
  summary,
  actions,
  thumbnailHeight,
}: RecentProjectCardProps): ReactElement {
  const translate = useTranslator(homeMessages);
  const translateOption = useTranslator(projectOptionMessages);
  const { project, localId, updatedAt } = summary;
  const time = formatRelativeTime(updatedAt, useLanguage());
  const details = translate('details', {
    dimension: translateOption(project.dimension),
    scriptMode: translateOption(project.scriptMode),
    time,
  });
  return (
    <Card isFlush>
      <Touchable
        accessibilityLabel={project.name}
        onPress={() => actions.openProject(localId)}
        onLongPress={() => actions.showProjectMenu(summary)}
      >
        <ProjectThumbnail summary={summary} style={{ height: thumbnailHeight }} />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {project.name}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {details}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <ProjectMenuButton summary={summary} actions={actions} />
        <IconButton
          variant="glow"
          icon="play"
          accessibilityLabel={translate('playProject', { name: project.name })}
          onPress={() => actions.openProject(localId, { type: 'play' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: {
    minHeight: 64,
    justifyContent: 'center',
    paddingVertical: 8,
    paddingStart: 12,
    paddingEnd: 100,
  },
  name: { fontSize: 16 },
  buttons: { position: 'absolute', end: 10, bottom: 10, flexDirection: 'row' },
});
