import { deferComponent } from '~/components/deferComponent';
import type { AiProvider } from '~/services/assistant/providerStorage';

import type { RouteScreens } from '../RouteScreens';

export type AssistantRouteParams = {
  /** `prompt` fills the message field. */
  Assistant: { prompt: string } | undefined;
  Provider: { provider: AiProvider } | undefined;
};

export const assistantRoutes: RouteScreens<AssistantRouteParams> = {
  Assistant: deferComponent(
    (): typeof import('~/screens/AssistantScreen') => require('~/screens/AssistantScreen'),
    'AssistantScreen',
  ),
  Provider: deferComponent(
    (): typeof import('~/screens/ProviderScreen') => require('~/screens/ProviderScreen'),
    'ProviderScreen',
  ),
};
