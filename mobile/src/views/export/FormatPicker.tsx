import { EXPORT_FORMATS, type ExportFormat } from '@glowsmith/engine/export/exportFormats';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Badge } from '~/atoms/Badge';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useTranslator } from '~/hooks/useTranslator';
import { exportMessages } from '~/locales/export';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { FORMAT_ICONS } from './formatIcons';

export function FormatPicker({
  value,
  onChange,
}: {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(exportMessages);
  return (
    <View role="radiogroup" aria-label={translate('format')} style={styles.list}>
      {EXPORT_FORMATS.map((format) => {
        const isSelected = format === value;
        return (
          <Touchable
            key={format}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={translate(format)}
            accessibilityHint={translate(`${format}Summary`)}
            onPress={() => onChange(format)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View style={[styles.iconTile, isSelected && styles.selectedIconTile]}>
              <Icon name={FORMAT_ICONS[format]} color={isSelected ? 'onAccent' : 'accent'} />
            </View>
            <View style={styles.texts}>
              <View style={styles.title}>
                <AppText variant="label">{translate(format)}</AppText>
                {format === 'desktop' && (
                  <Badge label={translate('experimental')} color="warning" />
                )}
              </View>
              <AppText variant="caption" color="mutedText">
                {translate(`${format}Summary`)}
              </AppText>
            </View>
            <Icon
              name={isSelected ? 'circle-check' : 'circle'}
              size={20}
              color={isSelected ? 'accent' : 'outline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent },
  iconTile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.selectedFill,
  },
  selectedIconTile: { backgroundColor: colors.accent },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
}));
