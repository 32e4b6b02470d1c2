import { lazy } from 'react';

import type { AiProvider } from '~/services/assistant/providerStorage';

import type { RouteScreens } from '../RouteScreens';

export type AssistantRouteParams = {
  /** `prompt` fills the message field. */
  Assistant: { prompt: string } | undefined;
  Provider: { provider: AiProvider } | undefined;
};

export const assistantRoutes: RouteScreens<AssistantRouteParams> = {
  Assistant: lazy(async () => ({
    default: (await import('~/screens/AssistantScreen')).AssistantScreen,
  })),
  Provider: lazy(async () => ({
    default: (await import('~/screens/ProviderScreen')).ProviderScreen,
  })),
};
