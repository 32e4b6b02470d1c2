import { AppError } from '../errors/AppError';
import type { ChatMessage, ChatReply, ChatRequestInput, ToolResultPart } from './chatProtocol';
import { PROPOSE_TOOL_NAME } from './chatProtocol';
import type { ChatEntry } from './Conversation';
import {
  formatElement,
  joinWithinBudget,
  listProblemLines,
  listProjectLines,
  listSceneLines,
  MAX_TEXT_LENGTH,
} from './tools/projectText';
import type { ToolContext, ToolResult } from './tools/projectTools';
import { listToolDefinitions, runTool, TOOL_INSTRUCTIONS } from './tools/projectTools';

export const MAX_MODEL_TURN_COUNT = 12;
export const MAX_INVALID_PATCH_COUNT = 3;

export interface PromptRequest extends ToolContext {
  /** Ends with the user's prompt. */
  entries: readonly ChatEntry[];
  selectedElementIds: readonly string[];
  sendChat(request: Omit<ChatRequestInput, 'provider'>): Promise<ChatReply>;
}

async function createSystemPrompt({
  store,
  containerId,
  selectedElementIds,
  language,
  compileProject,
}: PromptRequest): Promise<string> {
  const selection = selectedElementIds
    .flatMap((id) => store.findRecord('element', id) ?? [])
    .map((element) => formatElement(store, element));
  return [
    `You help a creator make a game. Answer briefly, in the language of their message; the app's language is "${language}".`,
    TOOL_INSTRUCTIONS,
    `# Project\n${joinWithinBudget(listProjectLines(store))}`,
    `# Open scene\n${joinWithinBudget(listSceneLines(store, containerId))}`,
    `# Selected elements\n${joinWithinBudget(selection) || 'None.'}`,
    `# Errors\n${joinWithinBudget(listProblemLines(await compileProject(store)))}`,
  ].join('\n\n');
}

/** Earlier prompts are replayed as text alone, so that the provider can change between prompts. */
function listRecentMessages(entries: readonly ChatEntry[]): ChatMessage[] {
  const messages: ChatMessage[] = [];
  let remainingLength = MAX_TEXT_LENGTH;
  for (const { role, text, proposal } of [...entries].reverse()) {
    if (remainingLength <= 0) break;
    const content = proposal
      ? `${text}\n[Proposal, ${proposal.state}: ${proposal.patch.summary}]`
      : text;
    remainingLength -= content.length;
    if (role === 'user') messages.unshift({ role, content });
    if (role === 'assistant' && content)
      messages.unshift({ role, content: [{ type: 'text', text: content }] });
  }
  return messages.slice(messages.findIndex(({ role }) => role === 'user'));
}

/** Runs the model and its tool calls until it answers in text or makes a valid proposal. */
export async function answerPrompt(
  request: PromptRequest,
): Promise<Pick<ChatEntry, 'text' | 'proposal'>> {
  const system = await createSystemPrompt(request);
  const tools = listToolDefinitions();
  const messages = listRecentMessages(request.entries);
  let invalidPatchCount = 0;

  for (let turn = 0; turn < MAX_MODEL_TURN_COUNT; turn += 1) {
    const reply = await request.sendChat({ system, tools, messages: [...messages] });
    if (reply.toolCalls.length === 0)
      return { text: reply.isTruncated ? `${reply.text}…` : reply.text };

    const results: ToolResultPart[] = [];
    for (const { toolCallId, toolName, input, error } of reply.toolCalls) {
      const result: ToolResult = error
        ? { text: error, isError: true }
        : await runTool(request, toolName, input);
      if (result.proposal) return { text: reply.text, proposal: result.proposal };
      if (toolName === PROPOSE_TOOL_NAME) invalidPatchCount += 1;
      results.push({
        type: 'tool-result',
        toolCallId,
        toolName,
        output: { type: result.isError ? 'error-text' : 'text', value: result.text },
      });
    }
    if (invalidPatchCount >= MAX_INVALID_PATCH_COUNT) throw new AppError('assistant.invalidPatch');
    messages.push(...reply.messages, { role: 'tool', content: results });
  }
  throw new AppError('assistant.tooManySteps');
}
