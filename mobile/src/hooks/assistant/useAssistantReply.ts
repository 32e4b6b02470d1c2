import { answerPrompt } from '@glowsmith/engine/assistant/answerPrompt';
import type { Conversation } from '@glowsmith/engine/assistant/Conversation';
import { hasErrorCode } from '@glowsmith/engine/errors/AppError';
import { compileInWorker } from '@glowsmith/engine/worker/compileInWorker';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useCurrentProject } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useLanguage } from '~/contexts/SettingsContext';
import type { AiProvider } from '~/services/assistant/providerStorage';
import { readConnection } from '~/services/assistant/providerStorage';
import { sendChat } from '~/services/assistant/sendChat';
import { useWorkerTasks } from '~/services/worker/workerTasks';

import { useServerClient } from '../useServerClient';

export interface AssistantReply {
  isPending: boolean;
  error: unknown;
  /** Without `prompt`, asks again for a reply to the last one. */
  requestReply(provider: AiProvider, prompt?: string): void;
  cancelReply(): void;
}

export function useAssistantReply(conversation: Conversation): AssistantReply {
  const services = useServices();
  const client = useServerClient();
  const language = useLanguage();
  const { session, editorStore } = useCurrentProject();
  const runWorkerTask = useWorkerTasks();
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn({ provider, prompt }: { provider: AiProvider; prompt?: string }) {
      const controller = new AbortController();
      controllerRef.current = controller;
      if (prompt) await conversation.addEntry({ role: 'user', text: prompt });
      const connection = await readConnection(services, provider);
      const { containerId, selectedElementIds } = editorStore.getState();
      const reply = await answerPrompt({
        store: session.store,
        containerId,
        selectedElementIds,
        language,
        compileProject: (reader) => compileInWorker(runWorkerTask, reader, controller.signal),
        loadCodeReference: (scriptLanguage) =>
          runWorkerTask('loadCodeReference', scriptLanguage, controller.signal),
        entries: conversation.entries.getState(),
        sendChat: (request) =>
          sendChat(client, { ...request, provider: connection }, controller.signal),
      });
      await conversation.addEntry({ role: 'assistant', ...reply });
    },
  });

  return {
    isPending,
    error: hasErrorCode(error, 'cancelled') ? null : error,
    requestReply: (provider, prompt) => mutate({ provider, prompt }),
    cancelReply: () => controllerRef.current?.abort(),
  };
}
