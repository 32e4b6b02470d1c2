/** Each provider's request path, key header and response bodies, in its own wire format. */
const openAiFormat = {
  path: '/v1/chat/completions',
  readKey: (headers) => headers.authorization?.replace('Bearer ', ''),
  createReply: ({ text, toolName, toolArguments }) => ({
    id: 'chatcmpl-1',
    choices: [
      {
        index: 0,
        finish_reason: toolName ? 'tool_calls' : 'stop',
        message: {
          role: 'assistant',
          content: text ?? null,
          tool_calls: toolName && [
            {
              id: 'call_1',
              type: 'function',
              function: {
                name: toolName,
                arguments:
                  typeof toolArguments === 'string' ? toolArguments : JSON.stringify(toolArguments),
              },
            },
          ],
        },
      },
    ],
  }),
  createError: (_status, message) => ({ error: { message, type: 'invalid_request_error' } }),
};

const anthropicFormat = {
  path: '/v1/messages',
  readKey: (headers) => headers['x-api-key'],
  createReply: ({ text, toolName, toolArguments }) => ({
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    stop_reason: toolName ? 'tool_use' : 'end_turn',
    usage: { input_tokens: 1, output_tokens: 1 },
    content: [
      text && { type: 'text', text },
      toolName && { type: 'tool_use', id: 'toolu_1', name: toolName, input: toolArguments },
    ].filter(Boolean),
  }),
  createError: (_status, message) => ({ type: 'error', error: { type: 'api_error', message } }),
};

const googleFormat = {
  path: '/v1/models/test-model:generateContent',
  readKey: (headers) => headers['x-goog-api-key'],
  createReply: ({ text, toolName, toolArguments }) => ({
    candidates: [
      {
        finishReason: 'STOP',
        content: {
          role: 'model',
          parts: [
            text && { text },
            toolName && {
              functionCall: { name: toolName, args: toolArguments },
              thoughtSignature: 'signature-1',
            },
          ].filter(Boolean),
        },
      },
    ],
  }),
  createError: (status, message) => ({
    error: { code: status, message, status: 'FAILED_PRECONDITION' },
  }),
};

export const WIRE_FORMATS = {
  openai: openAiFormat,
  compatible: openAiFormat,
  anthropic: anthropicFormat,
  google: googleFormat,
};
