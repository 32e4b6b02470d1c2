import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import type { AssistantReply } from '~/hooks/assistant/useAssistantReply';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { assistantMessages } from '~/locales/assistant';
import { commonMessages } from '~/locales/common';
import { useTheme } from '~/theme/ThemeContext';

/** Follows a prompt that has no reply yet. */
export function ReplyStatus({
  reply: { isPending, error },
  onRetry,
}: {
  reply: AssistantReply;
  onRetry?(): void;
}): ReactElement {
  const translate = useTranslator(assistantMessages);
  const translateCommon = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const { colors } = useTheme();
  if (isPending) {
    return (
      <View aria-busy style={styles.row}>
        <ActivityIndicator color={colors.accent} />
        <AppText color="mutedText">{translate('thinking')}</AppText>
      </View>
    );
  }
  const retryButton = (
    <Button
      icon="rotate-cw"
      label={translateCommon('retry')}
      isDisabled={!onRetry}
      onPress={() => onRetry?.()}
    />
  );
  if (!error) return retryButton;
  return (
    <Card style={styles.failure}>
      <View role="alert" style={styles.row}>
        <Icon name="cloud-off" color="warning" />
        <View style={styles.texts}>
          <AppText variant="label">{translate('unavailable')}</AppText>
          <AppText variant="caption" color="mutedText">
            {getErrorText(error)}
          </AppText>
        </View>
      </View>
      {retryButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  failure: { gap: 12 },
});
