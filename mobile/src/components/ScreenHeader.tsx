import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Defaults to going back in the navigation stack. */
  onBack?(): void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const translate = useTranslator(commonMessages);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={translate('back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.titles}>
        <AppText isDense variant="title" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText isDense variant="caption" color="mutedText" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 2,
    paddingEnd: 8,
  },
  titles: { flex: 1 },
});
