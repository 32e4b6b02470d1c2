import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { use, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '~/atoms/Chip';
import { Banner } from '~/components/Banner';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useSession } from '~/hooks/account/useSession';
import { useAssistantReply } from '~/hooks/assistant/useAssistantReply';
import { useProviders } from '~/hooks/assistant/useProviders';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useTranslator } from '~/hooks/useTranslator';
import { accountMessages } from '~/locales/account';
import { assistantMessages } from '~/locales/assistant';
import type { AssistantRouteParams } from '~/navigation/routes/assistantRoutes';
import type { RouteProps } from '~/navigation/RouteScreens';
import { openConversation } from '~/services/assistant/openConversation';
import { MAX_CONTENT_WIDTH } from '~/theme/theme';
import { ChatEntryView } from '~/views/assistant/ChatEntryView';
import { ChatMenuButtons } from '~/views/assistant/ChatMenuButtons';
import { PromptComposer } from '~/views/assistant/PromptComposer';
import { ReplyStatus } from '~/views/assistant/ReplyStatus';

const SUGGESTIONS = ['suggestJump', 'suggestCoins', 'suggestExplain'] as const;

export function AssistantScreen({
  route,
}: RouteProps<AssistantRouteParams, 'Assistant'>): ReactElement {
  const translate = useTranslator(assistantMessages);
  const translateAccount = useTranslator(accountMessages);
  const navigation = useNavigation();
  const conversation = use(openConversation(useServices().fileSystem, useProjectSession()));
  const entries = useStore(conversation.entries);
  const account = useSession();
  const providers = useProviders();
  const reply = useAssistantReply(conversation);
  const initialText = route.params?.prompt ?? '';
  const [text, setText] = useState(initialText);
  const scrollRef = useRef<ScrollView>(null);
  const provider = account ? providers?.[0] : undefined;
  useDiscardConfirmation(text.trim() !== '' && text !== initialText);

  function sendPrompt(prompt: string): void {
    if (!provider || reply.isPending || prompt.trim() === '') return;
    setText('');
    reply.requestReply(provider, prompt.trim());
  }

  function renderFooter(): ReactElement {
    if (account === null)
      return (
        <Banner
          message={translate('signInHint')}
          action={{
            label: translateAccount('signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      );
    if (providers?.length === 0)
      return (
        <Banner
          message={translate('providerHint')}
          action={{
            label: translate('addProvider'),
            onPress: () => navigation.navigate('Provider'),
          }}
        />
      );
    return (
      <PromptComposer
        text={text}
        isPending={reply.isPending}
        onChangeText={setText}
        onSend={() => sendPrompt(text)}
        onStop={reply.cancelReply}
      />
    );
  }

  return (
    <Screen
      title={translate('assistant')}
      subtitle={provider && `${translate(provider.kind)} · ${provider.model}`}
      isScrollable={false}
      footer={renderFooter()}
      actions={
        <ChatMenuButtons
          conversation={conversation}
          canClear={entries.length > 0 && !reply.isPending}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={() =>
          entries.length > 0 && scrollRef.current?.scrollToEnd({ animated: false })
        }
      >
        {entries.length === 0 && (
          <EmptyState
            icon="sparkles"
            title={translate('welcome')}
            message={translate('welcomeHint')}
          >
            <View style={styles.suggestions}>
              {provider &&
                SUGGESTIONS.map((key) => (
                  <Chip
                    key={key}
                    label={translate(key)}
                    onPress={() => sendPrompt(translate(key))}
                  />
                ))}
            </View>
          </EmptyState>
        )}
        {entries.map((entry) => (
          <ChatEntryView key={entry.id} entry={entry} conversation={conversation} />
        ))}
        {(reply.isPending || entries.at(-1)?.role === 'user') && (
          <ReplyStatus reply={reply} onRetry={provider && (() => reply.requestReply(provider))} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 16,
    padding: 16,
  },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 12,
  },
});
