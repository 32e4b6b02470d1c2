import { describeProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import type { Problem } from '@glowsmith/engine/compiler/diagnostics/DiagnosticList';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Badge } from '~/atoms/Badge';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useLanguage } from '~/contexts/SettingsContext';
import { useCompileProblems } from '~/hooks/useCompileProblems';
import { useShowSource } from '~/hooks/useShowSource';
import { useTranslator } from '~/hooks/useTranslator';
import { logicMessages } from '~/locales/logic';
import { prefixSourceName } from '~/services/play/sourcePositions';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';
import { FixWithAssistantButton } from '~/views/assistant/AssistantButton';

/** A longer list is virtualized. */
const MAX_SHORT_LIST_LENGTH = 2;
const LONG_LIST_WINDOW_FRACTION = 0.26;

interface ProblemPanelProps {
  /** The project's problems by default. */
  problems?: readonly Problem[];
  isInitiallyExpanded?: boolean;
}

/** Lists errors and warnings, and opens the line or block of the one that is tapped. It is absent while there are none. */
export function ProblemPanel({
  problems: givenProblems,
  isInitiallyExpanded = true,
}: ProblemPanelProps): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslator(logicMessages);
  const projectProblems = useCompileProblems();
  const { height } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const problems = givenProblems ?? projectProblems;
  if (problems.length === 0) return null;

  const errors = problems.filter(({ severity }) => severity === 'error');
  const warnings = problems.filter(({ severity }) => severity === 'warning');
  const title = [
    errors.length > 0 && translate('errorCount', { count: errors.length }),
    warnings.length > 0 && translate('warningCount', { count: warnings.length }),
  ]
    .filter(Boolean)
    .join(' · ');
  const rows = [...errors, ...warnings];
  return (
    <View style={styles.panel}>
      <Touchable
        accessibilityLabel={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon
          name={errors.length > 0 ? 'circle-x' : 'triangle-exclamation-point'}
          size={16}
          color={errors.length > 0 ? 'error' : 'warning'}
        />
        <AppText isDense variant="label" numberOfLines={1} style={styles.fill}>
          {title}
        </AppText>
        {errors.length > 0 && (
          <AppText isDense variant="caption" color="mutedText">
            {translate('fixToPlay')}
          </AppText>
        )}
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={16} color="mutedText" />
      </Touchable>
      {isExpanded &&
        rows.length <= MAX_SHORT_LIST_LENGTH &&
        rows.map((problem, index) => <ProblemRow key={index} problem={problem} />)}
      {isExpanded && rows.length > MAX_SHORT_LIST_LENGTH && (
        <View style={{ height: height * LONG_LIST_WINDOW_FRACTION }}>
          <FlashList
            data={rows}
            renderItem={({ item }) => <ProblemRow problem={item} />}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      )}
      {isExpanded && errors.length > 0 && <FixWithAssistantButton />}
    </View>
  );
}

function ProblemRow({ problem }: { problem: Problem }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(logicMessages);
  const showSource = useShowSource();
  const { location, severity } = problem;
  const text = prefixSourceName(location, describeProblem(problem, useLanguage()));
  return (
    <Touchable
      accessibilityLabel={text}
      onPress={() => showSource(location)}
      style={[styles.row, severity === 'error' && styles.errorRow]}
    >
      <AppText
        isDense
        variant={'path' in location ? 'mono' : 'caption'}
        numberOfLines={3}
        style={styles.message}
      >
        {text}
      </AppText>
      <Badge
        color="accent"
        label={translate(
          'path' in location ? 'goToLine' : 'blockId' in location ? 'goToBlock' : 'goToElement',
        )}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
  },
  fill: { flex: 1 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 10,
    marginBottom: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: `${colors.warning}80`,
    backgroundColor: colors.card,
  },
  errorRow: { borderColor: `${colors.error}80` },
  message: { flex: 1, fontSize: 12, lineHeight: 18 },
}));
