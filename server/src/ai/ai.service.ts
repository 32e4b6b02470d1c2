import type {
  ChatReply,
  ChatRequest,
  ToolDefinition,
} from '@glowsmith/engine/assistant/chatProtocol';
import { Inject, Injectable } from '@nestjs/common';
import { generateText, jsonSchema, tool, type ToolSet } from 'ai';

import { SERVER_CONFIG, type ServerConfig } from '../shared/config/config';
import { ApiException } from '../shared/errors/ApiException';
import { RateLimitService, SECONDS_PER_MINUTE } from '../shared/services/rate-limit.service';
import { classifyProviderError } from './classifyProviderError';
import { createLanguageModel } from './createLanguageModel';
import { toChatReplyDto } from './dto/output/chat-reply.dto';
import { ProviderHttpService } from './provider-http.service';

/** Marks a call as invalid if its arguments are not an object. The phone checks the rest. */
function validateToolInput(
  value: unknown,
): { success: true; value: unknown } | { success: false; error: Error } {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject
    ? { success: true, value }
    : { success: false, error: new Error('The arguments must be a JSON object.') };
}

/** The tools have no `execute`, so the SDK stops after one turn and the phone runs them. */
function buildToolSet(definitions: ToolDefinition[]): ToolSet {
  return Object.fromEntries(
    definitions.map(({ name, description, inputSchema }) => [
      name,
      tool({ description, inputSchema: jsonSchema(inputSchema, { validate: validateToolInput }) }),
    ]),
  );
}

@Injectable()
export class AiService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly rateLimits: RateLimitService,
    private readonly providerHttp: ProviderHttpService,
  ) {}

  /** Runs one model turn. Nothing of `request` or of the reply is stored or logged. */
  async relayTurn(
    accountId: string,
    request: ChatRequest,
    cancellation: AbortSignal,
  ): Promise<ChatReply> {
    await this.rateLimits.countRequest(
      `ai:${accountId}`,
      this.config.aiRequestsPerMinute,
      SECONDS_PER_MINUTE,
    );
    const timeout = AbortSignal.timeout(this.config.aiTimeoutSeconds * 1000);
    const result = await generateText({
      model: createLanguageModel(request.provider, this.providerHttp.fetch),
      system: request.system,
      messages: request.messages,
      tools: buildToolSet(request.tools),
      maxOutputTokens: request.maxOutputTokens,
      // Each attempt may be billed to the user, so the user decides whether to retry.
      maxRetries: 0,
      abortSignal: AbortSignal.any([timeout, cancellation]),
    }).catch((error: unknown) => {
      throw timeout.aborted
        ? new ApiException('providerTimeout')
        : classifyProviderError(error, request.provider.apiKey);
    });

    const reply = toChatReplyDto(result);
    if (reply.text.trim() === '' && reply.toolCalls.length === 0) {
      throw new ApiException('providerReplyEmpty', {
        detail: `Finish reason: ${result.finishReason}`,
      });
    }
    return reply;
  }
}
