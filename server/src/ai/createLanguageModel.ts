import { createAnthropic } from '@ai-sdk/anthropic';
import { createGoogleGenerativeAI } from '@ai-sdk/google';
import { createOpenAI } from '@ai-sdk/openai';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { ProviderConnection } from '@glowsmith/engine/assistant/chatProtocol';
import type { LanguageModel } from 'ai';

export function createLanguageModel(
  { kind, endpoint, model, apiKey }: ProviderConnection,
  fetch: typeof globalThis.fetch,
): LanguageModel {
  // `apiKey` is passed even when empty: otherwise the SDK sends the key in the server's environment.
  const settings = { baseURL: endpoint, apiKey, fetch };
  switch (kind) {
    case 'openai':
      return createOpenAI(settings).chat(model);
    case 'anthropic':
      return createAnthropic(settings)(model);
    case 'google':
      return createGoogleGenerativeAI(settings)(model);
    case 'compatible':
      return createOpenAICompatible({ ...settings, name: 'compatible' })(model);
  }
}
