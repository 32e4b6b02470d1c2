import type { ChatEntry, Conversation } from '@glowsmith/engine/assistant/Conversation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { assistantMessages } from '~/locales/assistant';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { MarkdownText } from './MarkdownText';
import { ProposalCard } from './ProposalCard';

export function ChatEntryView({
  entry: { id, role, text, proposal },
  conversation,
}: {
  entry: ChatEntry;
  conversation: Conversation;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(assistantMessages);
  const { showError } = useToast();
  if (role === 'user')
    return (
      <View style={styles.prompt}>
        <AppText selectable>{text}</AppText>
      </View>
    );
  return (
    <View style={styles.reply}>
      <View style={styles.author}>
        <Icon name={role === 'agent' ? 'plug' : 'sparkles'} size={14} color="accent" />
        <AppText variant="captionStrong" color="accent">
          {translate(role === 'agent' ? 'fromAgent' : 'assistant')}
        </AppText>
      </View>
      {!!text && <MarkdownText text={text} />}
      {proposal && (
        <ProposalCard
          entryId={id}
          proposal={proposal}
          onApply={() => conversation.applyProposal(id).catch(showError)}
          onDiscard={() => conversation.discardProposal(id).catch(showError)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderBottomEndRadius: 4,
    backgroundColor: colors.selectedFill,
  },
  reply: { gap: 8 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
