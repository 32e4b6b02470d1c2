import type { ErrorCode } from '../errors/AppError';
import { AppError } from '../errors/AppError';
import type { ChannelMessage } from './messages';
import { CHUNK_ACKNOWLEDGEMENT, encodeMessage, isFullChunk, MessageDecoder } from './messages';
import type {
  EndpointDeclaration,
  EndpointHandlers,
  EventPayload,
  PageProtocol,
  RequestParameters,
  RequestResult,
} from './protocol';

/**
 * A page encodes faster than Hermes decodes. Without this limit its chunks would queue up in the
 * app's event loop, ahead of the user's touches.
 */
const MAX_UNACKNOWLEDGED_CHUNK_COUNT = 4;
/** Encoding is slow without a JIT, so the interface gets a turn after this time. */
const ENCODING_SLICE_MILLISECONDS = 4;

export interface ChannelOptions<
  Local extends EndpointDeclaration,
  Remote extends EndpointDeclaration,
> {
  local: Local;
  remote: Remote;
  handlers: EndpointHandlers<Local>;
  postText: (text: string) => void;
}

interface PendingRequest {
  name: string;
  resolve: (value: never) => void;
  reject: (error: unknown) => void;
}

/** The app's end of a page's channel. */
export type AppChannel<Protocol extends PageProtocol> = Channel<Protocol['app'], Protocol['page']>;
/** The page's end of its channel. */
export type PageChannel<Protocol extends PageProtocol> = Channel<Protocol['page'], Protocol['app']>;

/** One end of an ordered, typed connection that carries only strings. What arrives is parsed by its schema. */
export class Channel<Local extends EndpointDeclaration, Remote extends EndpointDeclaration> {
  private readonly decoder = new MessageDecoder();
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private readonly outbox: ReturnType<typeof encodeMessage>[] = [];
  private nextRequestId = 0;
  private unacknowledgedChunkCount = 0;
  private isAwaitingAcknowledgement = false;
  private closeReason: Error | null = null;

  constructor(private readonly options: ChannelOptions<Local, Remote>) {}

  /** Rejects with the handler's error, or with the reason that the channel was closed. */
  sendRequest<Name extends keyof Remote['requests'] & string>(
    name: Name,
    parameters: RequestParameters<Remote, Name>,
  ): Promise<RequestResult<Remote, Name>> {
    if (this.closeReason) return Promise.reject(this.closeReason);
    const id = this.nextRequestId++;
    return new Promise((resolve, reject) => {
      this.pendingRequests.set(id, { name, resolve, reject });
      this.postMessage({ type: 'request', id, name, value: parameters });
    });
  }

  sendEvent<Name extends keyof Remote['events'] & string>(
    name: Name,
    payload: EventPayload<Remote, Name>,
  ): void {
    this.postMessage({ type: 'event', name, value: payload });
  }

  /** Takes each string that the other end posted. Throws on a malformed message or event. */
  receiveText(text: string): void {
    if (this.closeReason) return;
    if (text === CHUNK_ACKNOWLEDGEMENT) return this.receiveAcknowledgement();
    const message = this.decoder.decodeText(text);
    if (isFullChunk(text)) this.options.postText(CHUNK_ACKNOWLEDGEMENT);
    if (!message) return;
    if (message.type === 'event') {
      const { events } = this.options.local;
      if (!Object.hasOwn(events, message.name)) throw new Error(`Unknown event: ${message.name}`);
      this.callHandler(message.name, events[message.name].parse(message.value));
    } else if (message.type === 'request')
      void this.answerRequest(message.id, message.name, message.value);
    else this.settleRequest(message);
  }

  /** Rejects every pending and later request with `reason`. */
  close(reason: Error): void {
    this.closeReason = reason;
    this.outbox.length = 0;
    for (const { reject } of this.pendingRequests.values()) reject(reason);
    this.pendingRequests.clear();
  }

  private callHandler(name: string, value: unknown): unknown {
    return (this.options.handlers[name] as (value: unknown) => unknown)(value);
  }

  private async answerRequest(id: number, name: string, parameters: unknown): Promise<void> {
    try {
      const { requests } = this.options.local;
      if (!Object.hasOwn(requests, name)) throw new Error(`Unknown request: ${name}`);
      const value = await this.callHandler(name, requests[name].parameters.parse(parameters));
      this.postMessage({ type: 'result', id, value });
    } catch (error) {
      const { code = null, parameters = {} } = error instanceof AppError ? error : {};
      this.postMessage({ type: 'error', id, message: String(error), code, parameters });
    }
  }

  private settleRequest(message: Extract<ChannelMessage, { type: 'result' | 'error' }>): void {
    const request = this.pendingRequests.get(message.id);
    if (!request) return;
    this.pendingRequests.delete(message.id);
    if (message.type === 'error') {
      request.reject(
        message.code
          ? new AppError(message.code as ErrorCode, message.parameters)
          : new Error(message.message),
      );
      return;
    }
    const parsed = this.options.remote.requests[request.name].result.safeParse(message.value);
    if (parsed.success) request.resolve(parsed.data as never);
    else request.reject(parsed.error);
  }

  private postMessage(message: ChannelMessage): void {
    if (this.closeReason) return;
    this.outbox.push(encodeMessage(message));
    if (this.outbox.length === 1) this.flushOutbox();
  }

  private flushOutbox(): void {
    const deadline = Date.now() + ENCODING_SLICE_MILLISECONDS;
    while (this.outbox.length > 0) {
      const { done, value: text } = this.outbox[0].next();
      if (done) {
        this.outbox.shift();
        continue;
      }
      const needsAcknowledgement = isFullChunk(text);
      if (needsAcknowledgement) this.unacknowledgedChunkCount += 1;
      this.options.postText(text);
      if (needsAcknowledgement && (this.isWindowFull() || Date.now() >= deadline))
        return this.scheduleFlush();
    }
  }

  private isWindowFull(): boolean {
    return this.unacknowledgedChunkCount >= MAX_UNACKNOWLEDGED_CHUNK_COUNT;
  }

  private receiveAcknowledgement(): void {
    this.unacknowledgedChunkCount -= 1;
    if (this.isAwaitingAcknowledgement) this.scheduleFlush();
  }

  private scheduleFlush(): void {
    this.isAwaitingAcknowledgement = this.isWindowFull();
    if (!this.isAwaitingAcknowledgement) setTimeout(() => this.flushOutbox(), 0);
  }
}
