import { z } from 'zod';

import type { ToolDefinition } from '../assistant/chatProtocol';
import type { ToolResult } from '../assistant/tools/projectTools';
import type { HttpRequest, HttpResponse } from './httpMessages';
import { parseJsonBody } from './httpMessages';

/** This revision has no `initialize`, and repeats the method and the tool name in headers. */
const STATELESS_VERSION = '2026-07-28';
const INITIALIZED_VERSIONS = ['2025-11-25', '2025-06-18', '2025-03-26'];
const SERVER_INFO = { name: 'glowsmith', version: '1' };
const ERROR_CODES = {
  invalidRequest: -32600,
  methodNotFound: -32601,
  headerMismatch: -32020,
  unsupportedVersion: -32022,
};

export interface McpTools {
  instructions: string;
  definitions: readonly ToolDefinition[];
  callTool(name: string, input: unknown): Promise<ToolResult>;
}

const messageSchema = z.object({
  jsonrpc: z.literal('2.0'),
  id: z.union([z.string(), z.number()]).optional(),
  method: z.string(),
  params: z
    .object({ name: z.string(), arguments: z.unknown(), protocolVersion: z.string() })
    .partial()
    .default({}),
});
type McpMessage = z.infer<typeof messageSchema>;

/** Returns undefined for an unknown method. */
async function createResult(
  { method, params }: McpMessage,
  tools: McpTools,
): Promise<object | undefined> {
  const description = { capabilities: { tools: {} }, instructions: tools.instructions };
  const cacheFields = { ttlMs: 0, cacheScope: 'private' };
  switch (method) {
    case 'initialize':
      return {
        ...description,
        serverInfo: SERVER_INFO,
        protocolVersion:
          INITIALIZED_VERSIONS.find((version) => version === params.protocolVersion) ??
          INITIALIZED_VERSIONS[0],
      };
    case 'server/discover':
      return {
        ...description,
        ...cacheFields,
        supportedVersions: [STATELESS_VERSION],
        _meta: { 'io.modelcontextprotocol/serverInfo': SERVER_INFO },
      };
    case 'ping':
      return {};
    case 'tools/list':
      return { ...cacheFields, tools: tools.definitions };
    case 'tools/call': {
      const { text, isError = false } = await tools.callTool(params.name ?? '', params.arguments);
      return { content: [{ type: 'text', text }], isError };
    }
    default:
      return undefined;
  }
}

/** Answers one Model Context Protocol message over Streamable HTTP, with a plain JSON reply. */
export async function handleMcpRequest(
  request: HttpRequest,
  tools: McpTools,
): Promise<HttpResponse> {
  const { data: message } = messageSchema.safeParse(parseJsonBody(request));
  function createError(status: number, code: number, text: string, data?: object): HttpResponse {
    return {
      status,
      json: { jsonrpc: '2.0', id: message?.id ?? null, error: { code, message: text, data } },
    };
  }
  if (!message)
    return createError(400, ERROR_CODES.invalidRequest, 'The body is not a JSON-RPC 2.0 request.');

  const { headers } = request;
  const version = headers.get('mcp-protocol-version');
  const supportedVersions = [STATELESS_VERSION, ...INITIALIZED_VERSIONS];
  if (version && message.method !== 'initialize' && !supportedVersions.includes(version)) {
    return createError(400, ERROR_CODES.unsupportedVersion, 'Unsupported protocol version.', {
      supported: supportedVersions,
      requested: version,
    });
  }
  if (message.id === undefined) return { status: 202 };
  const isStateless = version === STATELESS_VERSION;
  if (
    isStateless &&
    (headers.get('mcp-method') !== message.method ||
      headers.get('mcp-name') !== message.params.name)
  ) {
    return createError(
      400,
      ERROR_CODES.headerMismatch,
      'The Mcp-Method and Mcp-Name headers must match the body.',
    );
  }

  const result = await createResult(message, tools);
  if (!result)
    return createError(
      isStateless ? 404 : 200,
      ERROR_CODES.methodNotFound,
      `Unknown method: ${message.method}`,
    );
  return {
    status: 200,
    json: {
      jsonrpc: '2.0',
      id: message.id,
      result: isStateless ? { resultType: 'complete', ...result } : result,
    },
  };
}
