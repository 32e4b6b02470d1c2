import type { ChatReply, ChatRequestInput } from '@glowsmith/engine/assistant/chatProtocol';
import { CHAT_TIMEOUT_SECONDS, chatReplySchema } from '@glowsmith/engine/assistant/chatProtocol';

import { ENDPOINTS } from '~/services/server/endpoints';
import type { ServerClient } from '~/services/server/ServerClient';
import { REQUEST_TIMEOUT_MILLISECONDS } from '~/services/server/ServerClient';

export function sendChat(
  client: ServerClient,
  request: ChatRequestInput,
  signal?: AbortSignal,
): Promise<ChatReply> {
  const timeout = CHAT_TIMEOUT_SECONDS * 1000 + REQUEST_TIMEOUT_MILLISECONDS;
  return client.request(chatReplySchema, {
    method: 'POST',
    url: ENDPOINTS.chat,
    data: request,
    timeout,
    signal,
  });
}
