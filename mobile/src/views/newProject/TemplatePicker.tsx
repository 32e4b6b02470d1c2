import type { MessageTable } from '@glowsmith/engine/i18n/messages';
import { templateMessages } from '@glowsmith/engine/locales/templates';
import type { Dimension } from '@glowsmith/engine/project/primitives';
import type { ProjectTemplate } from '@glowsmith/engine/templates/ProjectTemplate';
import { PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useTranslator } from '~/hooks/useTranslator';
import { newProjectMessages } from '~/locales/newProject';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';
import { DimensionArtwork } from '~/views/home/DimensionArtwork';

import { TemplateThumbnail } from './TemplateThumbnail';

interface TemplatePickerProps {
  dimension: Dimension;
  selectedKey: string | null;
  onSelect(template: ProjectTemplate | null): void;
}

export function TemplatePicker({
  dimension,
  selectedKey,
  onSelect,
}: TemplatePickerProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(newProjectMessages);
  const translateTemplate = useTranslator<MessageTable>(templateMessages);
  return (
    <View role="radiogroup" aria-label={translate('startWith')} style={styles.grid}>
      <TemplateCard
        title={translate('emptyScene')}
        description={translate('emptySceneDescription')}
        isSelected={selectedKey === null}
        onPress={() => onSelect(null)}
      >
        <DimensionArtwork dimension={dimension} />
      </TemplateCard>
      {PROJECT_TEMPLATES.filter((template) => template.dimension === dimension).map((template) => (
        <TemplateCard
          key={template.key}
          title={translateTemplate(template.key)}
          description={translateTemplate(`${template.key}.description`)}
          isSelected={selectedKey === template.key}
          onPress={() => onSelect(template)}
        >
          <TemplateThumbnail template={template} />
        </TemplateCard>
      ))}
    </View>
  );
}

interface TemplateCardProps {
  title: string;
  description: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

function TemplateCard({
  title,
  description,
  isSelected,
  onPress,
  children,
}: TemplateCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.thumbnail}>{children}</View>
      <View style={styles.texts}>
        <AppText variant="label" color={isSelected ? 'accent' : 'text'}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {description}
        </AppText>
      </View>
      {isSelected && (
        <View style={styles.check}>
          <Icon name="check" size={14} color="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 10 },
  card: {
    width: '48.5%',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accent },
  thumbnail: { aspectRatio: 1.6, overflow: 'hidden' },
  texts: { gap: 2, padding: 10 },
  check: {
    position: 'absolute',
    top: 8,
    end: 8,
    padding: 4,
    borderRadius: 11,
    backgroundColor: colors.accent,
  },
}));
