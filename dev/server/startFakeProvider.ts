import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';

import { PROPOSE_TOOL_NAME } from '@glowsmith/engine/assistant/chatProtocol';

import { FIXED_PROPOSAL } from './fixedProposal';
import { type LoopbackServer, sendJson, startLoopbackServer } from './startLoopbackServer';

/** The API keys that make the fake provider fail, with the status that each one gives. */
const FAILURE_STATUSES: Record<string, number> = {
  'Bearer wrong-key': 401,
  'Bearer rate-limited-key': 429,
};

interface CompletionRequest {
  model: string;
  tools?: { function: { name: string } }[];
}

function createChoice({ tools = [] }: CompletionRequest): object {
  if (!tools.some((tool) => tool.function.name === PROPOSE_TOOL_NAME)) {
    return { index: 0, finish_reason: 'stop', message: { role: 'assistant', content: 'OK' } };
  }
  const toolCall = {
    id: `call_${randomUUID()}`,
    type: 'function',
    function: { name: PROPOSE_TOOL_NAME, arguments: JSON.stringify(FIXED_PROPOSAL.patch) },
  };
  return {
    index: 0,
    finish_reason: 'tool_calls',
    message: { role: 'assistant', content: FIXED_PROPOSAL.text, tool_calls: [toolCall] },
  };
}

/** Serves OpenAI's chat completions protocol, so that the real relay runs against it. */
export function startFakeProvider(port: number): Promise<LoopbackServer> {
  return startLoopbackServer(port, async (request, response) => {
    const completionRequest = (await json(request)) as CompletionRequest;
    const failureStatus = FAILURE_STATUSES[request.headers.authorization ?? ''];
    if (failureStatus) {
      sendJson(response, failureStatus, {
        error: { message: `The fake provider answers this key with ${failureStatus}.` },
      });
      return;
    }
    sendJson(response, 200, {
      id: `chatcmpl-${randomUUID()}`,
      object: 'chat.completion',
      model: completionRequest.model,
      choices: [createChoice(completionRequest)],
    });
  });
}
