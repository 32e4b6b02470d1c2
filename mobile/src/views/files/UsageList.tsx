import type { AnyRecord } from '@glowsmith/engine/project/records/recordTypes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { filesMessages } from '~/locales/files';
import { describeRecord } from '~/views/references/useUsageConfirmation';

import { FILE_KIND_ICONS } from './assetLabels';

const MAX_ROW_COUNT = 12;

const USAGE_ICONS: Partial<Record<AnyRecord['recordType'], IconName>> = {
  asset: FILE_KIND_ICONS.animation,
  script: FILE_KIND_ICONS.script,
  element: 'shapes',
  eventBlock: 'puzzle',
  customBlock: 'puzzle',
};

/** Names the records that refer to a file. */
export function UsageList({ usages }: { usages: readonly AnyRecord[] }): ReactElement {
  const translate = useTranslator(filesMessages);
  const { store } = useProjectSession();
  return (
    <View role="list" style={styles.list}>
      {usages.slice(0, MAX_ROW_COUNT).map((record) => (
        <View key={record.id} role="listitem" style={styles.row}>
          <Icon name={USAGE_ICONS[record.recordType] ?? 'settings'} size={16} color="accent" />
          <AppText numberOfLines={2} style={styles.text}>
            {describeRecord(store, record)}
          </AppText>
        </View>
      ))}
      {usages.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color="mutedText">
          {translate('moreUsages', { count: usages.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
