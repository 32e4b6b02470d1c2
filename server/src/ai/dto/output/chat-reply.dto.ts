import {
  assistantPartSchema,
  type ChatMessage,
  type ChatReply,
  PROPOSE_TOOL_NAME,
  type ToolCall,
} from '@glowsmith/engine/assistant/chatProtocol';
import type { generateText, ModelMessage } from 'ai';

type TurnResult = Pick<
  Awaited<ReturnType<typeof generateText>>,
  'text' | 'toolCalls' | 'response' | 'finishReason'
>;

/** Drops the SDK's own results for invalid tool calls, so that the phone answers every call. */
function selectReplayMessages(messages: ModelMessage[]): ChatMessage[] {
  return messages.flatMap(({ role, content }) => {
    if (role !== 'assistant' || typeof content === 'string') return [];
    return [
      { role, content: content.flatMap((part) => assistantPartSchema.safeParse(part).data ?? []) },
    ];
  });
}

export function toChatReplyDto(result: TurnResult): ChatReply {
  const toolCalls = result.toolCalls.map(({ toolCallId, toolName, input, error }): ToolCall => ({
    toolCallId,
    toolName,
    input,
    error: error === undefined ? undefined : (error as Error).message,
  }));
  return {
    text: result.text,
    toolCalls,
    messages: selectReplayMessages(result.response.messages),
    patch: toolCalls.find((call) => call.toolName === PROPOSE_TOOL_NAME && !call.error)?.input,
    isTruncated: result.finishReason === 'length',
  };
}
