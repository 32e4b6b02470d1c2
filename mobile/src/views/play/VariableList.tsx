import type { VariableSnapshot } from '@glowsmith/engine/player/playerProtocol';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { useTranslator } from '~/hooks/useTranslator';
import { playMessages } from '~/locales/play';
import { createThemedStyles } from '~/theme/ThemeContext';

import { PanelEmptyState } from './PanelEmptyState';
import { usePlayTestState } from './PlayTestContext';

export function VariableList(): ReactElement | null {
  const translate = useTranslator(playMessages);
  const variables = usePlayTestState((state) => state.variables);
  if (variables === null) return null;
  if (variables.length === 0)
    return (
      <PanelEmptyState
        icon="variable"
        title={translate('variablesEmpty')}
        message={translate('variablesEmptyMessage')}
      />
    );
  return <FlashList data={variables} renderItem={({ item }) => <VariableRow variable={item} />} />;
}

function VariableRow({
  variable: { scope, ownerName, name, valueText },
}: {
  variable: VariableSnapshot;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(playMessages);
  return (
    <View accessible style={styles.row}>
      <View style={styles.names}>
        <AppText isDense variant="label" numberOfLines={1}>
          {name}
        </AppText>
        <AppText isDense variant="caption" color="mutedText" numberOfLines={1}>
          {scope === 'global' ? translate('globalScope') : ownerName}
        </AppText>
      </View>
      <AppText
        isDense
        variant="mono"
        color="accent"
        align="end"
        numberOfLines={3}
        style={styles.value}
      >
        {valueText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  names: { flex: 1 },
  value: { maxWidth: '60%' },
}));
