import { strFromU8, strToU8 } from 'fflate';

export const MAX_HEADER_BYTES = 16 * 1024;
export const MAX_BODY_BYTES = 1024 * 1024;

export interface HttpRequest {
  method: string;
  path: string;
  /** By lower-case name. */
  headers: ReadonlyMap<string, string>;
  body: string;
}

export interface HttpResponse {
  status: number;
  json?: unknown;
}

const HEADER_END = '\r\n\r\n';

export function createErrorResponse(status: number, error: string): HttpResponse {
  return { status, json: { error } };
}

/** Collects one HTTP/1.1 request that has a `Content-Length`, or no body. */
export class HttpRequestReader {
  /** One character for each byte. */
  private receivedText = '';

  /** Returns the request once it is whole, a response if it is refused, and otherwise null. */
  addChunk(chunk: Uint8Array): HttpRequest | HttpResponse | null {
    this.receivedText += strFromU8(chunk, true);
    const headerLength = this.receivedText.slice(0, MAX_HEADER_BYTES).indexOf(HEADER_END);
    if (headerLength === -1)
      return this.receivedText.length >= MAX_HEADER_BYTES
        ? createErrorResponse(431, `The headers exceed ${MAX_HEADER_BYTES} bytes.`)
        : null;

    const [requestLine, ...headerLines] = this.receivedText.slice(0, headerLength).split('\r\n');
    const [method, target = ''] = requestLine.split(' ');
    const headers = new Map(
      headerLines.map((line) => {
        const colonIndex = line.indexOf(':');
        return [line.slice(0, colonIndex).toLowerCase(), line.slice(colonIndex + 1).trim()];
      }),
    );
    const lengthText = headers.get('content-length') ?? '0';
    if (headers.has('transfer-encoding') || !/^\d+$/.test(lengthText))
      return createErrorResponse(411, 'A Content-Length is required.');
    if (Number(lengthText) > MAX_BODY_BYTES)
      return createErrorResponse(413, `The body exceeds ${MAX_BODY_BYTES} bytes.`);

    const bodyStart = headerLength + HEADER_END.length;
    const bodyEnd = bodyStart + Number(lengthText);
    if (this.receivedText.length < bodyEnd) return null;
    return {
      method,
      path: target.split('?')[0],
      headers,
      body: strFromU8(strToU8(this.receivedText.slice(bodyStart, bodyEnd), true)),
    };
  }
}

/** The connection closes after each response. */
export function formatResponse({ status, json }: HttpResponse): Uint8Array {
  const body = json === undefined ? '' : JSON.stringify(json);
  const headerLines = [
    `HTTP/1.1 ${status} `,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${strToU8(body).length}`,
  ];
  return strToU8(headerLines.join('\r\n') + HEADER_END + body);
}

/** Returns undefined if the body is not JSON. */
export function parseJsonBody({ body }: HttpRequest): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}
