import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useTranslator } from '~/hooks/useTranslator';
import { playMessages } from '~/locales/play';
import type { LogRow } from '~/services/play/playLog';
import { MIN_TOUCH_SIZE } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { PanelEmptyState } from './PanelEmptyState';
import { usePlayTestState } from './PlayTestContext';
import { useLogEntryDescriber } from './useLogEntryDescriber';

const LEVEL_STYLES = {
  info: { icon: 'chevron-right', color: 'mutedText' },
  warning: { icon: 'circle-exclamation-point', color: 'warning' },
  error: { icon: 'circle-x', color: 'error' },
} as const;

/** The newest entry comes first. */
export function LogList(): ReactElement {
  const translate = useTranslator(playMessages);
  const rows = usePlayTestState((state) => state.logRows);
  if (rows.length === 0)
    return (
      <PanelEmptyState
        icon="scroll-text"
        title={translate('logEmpty')}
        message={translate('logEmptyMessage')}
      />
    );
  return (
    <FlashList
      data={[...rows].reverse()}
      keyExtractor={({ id }) => String(id)}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: MIN_TOUCH_SIZE }}
      renderItem={({ item }) => <LogListRow row={item} />}
    />
  );
}

function LogListRow({ row: { entry, repeatCount } }: { row: LogRow }): ReactElement {
  const styles = useStyles();
  const { text, action } = useLogEntryDescriber()(entry);
  const { icon, color } = LEVEL_STYLES[entry.level];
  const rowStyle = [styles.row, entry.level === 'error' && styles.errorRow];
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <View style={styles.texts}>
        <AppText isDense variant={entry.code ? 'caption' : 'mono'}>
          {text}
        </AppText>
        {action && (
          <AppText isDense variant="captionStrong" color="accent">
            {action.label}
          </AppText>
        )}
      </View>
      {repeatCount > 1 && (
        <AppText isDense variant="mono" color="mutedText">
          ×{repeatCount}
        </AppText>
      )}
    </>
  );
  if (!action) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={text}
      accessibilityHint={action.label}
      onPress={action.onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  errorRow: { backgroundColor: colors.errorFill },
  icon: { paddingTop: 2 },
  texts: { flex: 1 },
}));
