import { z } from 'zod';

export const PROVIDER_KINDS = ['openai', 'anthropic', 'google', 'compatible'] as const;
export type ProviderKind = (typeof PROVIDER_KINDS)[number];

export const DEFAULT_PROVIDER_ENDPOINTS: Record<ProviderKind, string> = {
  openai: 'https://api.openai.com/v1',
  anthropic: 'https://api.anthropic.com/v1',
  google: 'https://generativelanguage.googleapis.com/v1beta',
  compatible: '',
};

/** The input of a call to the tool with this name is the reply's `patch`. */
export const PROPOSE_TOOL_NAME = 'propose_changes';
export const MAX_CHAT_REQUEST_BYTES = 1024 * 1024;
/** The relay's default limit for one turn. A client waits longer than this. */
export const CHAT_TIMEOUT_SECONDS = 120;

export const providerConnectionSchema = z.object({
  kind: z.enum(PROVIDER_KINDS),
  /** The API's base URL. Providers' docs often show the full chat URL, so that is accepted too. */
  endpoint: z
    .string()
    .trim()
    .max(500)
    .overwrite((url) => url.replace(/(\/chat\/completions|\/messages)?\/*$/, ''))
    .pipe(z.url({ protocol: /^https?$/, error: 'endpointFormat' })),
  model: z.string().trim().min(1, 'modelMissing').max(200),
  /** Empty for an endpoint that needs no key. */
  apiKey: z
    .string()
    .trim()
    .max(4000)
    .regex(/^[\x21-\x7e]*$/, 'apiKeyFormat'),
});
export type ProviderConnection = z.output<typeof providerConnectionSchema>;

/** Opaque data that the provider needs back, such as Gemini's thought signatures. */
const providerOptions = z.record(z.string(), z.record(z.string(), z.any())).optional();
const toolCallShape = { toolCallId: z.string(), toolName: z.string() };

// There are no file or image parts, because the AI SDK would download their URLs on the server.
export const assistantPartSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string(), providerOptions }),
  z.object({ type: z.literal('reasoning'), text: z.string(), providerOptions }),
  z.object({ type: z.literal('tool-call'), ...toolCallShape, input: z.unknown(), providerOptions }),
]);

const toolResultPartSchema = z.object({
  type: z.literal('tool-result'),
  ...toolCallShape,
  output: z.object({ type: z.enum(['text', 'error-text']), value: z.string() }),
});
export type ToolResultPart = z.infer<typeof toolResultPartSchema>;

/** A subset of the AI SDK's `ModelMessage`. */
export const chatMessageSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), content: z.string().min(1) }),
  z.object({ role: z.literal('assistant'), content: z.array(assistantPartSchema) }),
  z.object({ role: z.literal('tool'), content: z.array(toolResultPartSchema) }),
]);
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const toolDefinitionSchema = z.object({
  name: z.string().regex(/^[A-Za-z][\w-]{0,63}$/),
  description: z.string(),
  /** A JSON Schema of an object. Gemini rejects unions and records in it. */
  inputSchema: z.record(z.string(), z.unknown()),
});
export type ToolDefinition = z.infer<typeof toolDefinitionSchema>;

/** The body of `POST /ai/chat`. */
export const chatRequestSchema = z.object({
  provider: providerConnectionSchema,
  system: z.string().optional(),
  messages: z.array(chatMessageSchema).min(1).max(500),
  tools: z.array(toolDefinitionSchema).max(64).default([]),
  maxOutputTokens: z.int().min(1).max(32_000).default(8192),
});
export type ChatRequestInput = z.input<typeof chatRequestSchema>;
export type ChatRequest = z.output<typeof chatRequestSchema>;

const toolCallSchema = z.object({
  ...toolCallShape,
  /** Not validated against the tool's `inputSchema`: the phone does that. */
  input: z.unknown(),
  /** Set if the arguments are not a JSON object or the tool is unknown. Return it as `error-text`. */
  error: z.string().optional(),
});
export type ToolCall = z.infer<typeof toolCallSchema>;

export const chatReplySchema = z.object({
  text: z.string(),
  /** The next request must answer each of these with a `tool-result` part. */
  toolCalls: z.array(toolCallSchema),
  /** Append these to the conversation unchanged. */
  messages: z.array(chatMessageSchema),
  /** The input of the first well-formed call to `PROPOSE_TOOL_NAME`. */
  patch: z.unknown().optional(),
  /** Whether the model stopped at `maxOutputTokens`. */
  isTruncated: z.boolean(),
});
export type ChatReply = z.infer<typeof chatReplySchema>;
