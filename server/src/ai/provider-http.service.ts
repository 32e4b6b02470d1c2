import { isIP } from 'node:net';

import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import {
  Agent,
  fetch as fetchWithDispatcher,
  type RequestInit,
  type Response as ProviderResponse,
} from 'undici';

import { SERVER_CONFIG, type ServerConfig } from '../shared/config/config';
import { ApiException } from '../shared/errors/ApiException';
import {
  createPublicLookup,
  HOST_RESOLVER,
  type HostResolver,
  isPublicAddress,
} from './publicAddresses';

const MAX_REPLY_BYTES = 4 * 1024 * 1024;

/** Counts bytes after decompression, and stops reading at `MAX_REPLY_BYTES`. */
async function readLimitedBody(response: ProviderResponse): Promise<Buffer<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_REPLY_BYTES) {
      throw new ApiException('providerReplyInvalid', {
        detail: `The reply exceeds ${MAX_REPLY_BYTES} bytes.`,
      });
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The relay's only way to the network. It reaches public HTTPS hosts and allow-listed hosts. */
@Injectable()
export class ProviderHttpService implements OnApplicationShutdown {
  private readonly publicAgent: Agent;
  private readonly allowListAgent = new Agent();

  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    @Inject(HOST_RESOLVER) resolveHost: HostResolver,
  ) {
    this.publicAgent = new Agent({ connect: { lookup: createPublicLookup(resolveHost) } });
  }

  /** A `fetch` for the AI SDK. It follows no redirect, and rejects only with an `ApiException`. */
  readonly fetch: typeof globalThis.fetch = async (input, init) => {
    try {
      return await this.sendRequest(new URL(String(input)), init as RequestInit);
    } catch (error) {
      // undici wraps a failure of the socket's lookup as the cause of a TypeError.
      const cause = (error as Error).cause ?? error;
      throw cause instanceof ApiException ? cause : new ApiException('providerUnreachable');
    }
  };

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([this.publicAgent.destroy(), this.allowListAgent.destroy()]);
  }

  private async sendRequest(url: URL, init: RequestInit): Promise<Response> {
    const dispatcher = this.selectAgent(url);
    const response = await fetchWithDispatcher(url, { ...init, dispatcher, redirect: 'manual' });
    const body = await readLimitedBody(response);
    const { status } = response;
    if (status >= 300 && status < 400) throw new ApiException('providerRedirected');
    return new Response(body.length > 0 ? body : null, { status, headers: [...response.headers] });
  }

  private selectAgent(url: URL): Agent {
    if (this.config.aiAllowedHosts.includes(url.host)) return this.allowListAgent;
    if (url.protocol !== 'https:') {
      throw new ApiException('endpointNotAllowed', { detail: 'The endpoint must use HTTPS.' });
    }
    // A socket calls `lookup` for a host name, but not for an IP address.
    const address = url.hostname.replace(/^\[|\]$/g, '');
    if (isIP(address) && !isPublicAddress(address)) {
      throw new ApiException('endpointNotAllowed', {
        detail: `${address} is not a public address.`,
      });
    }
    return this.publicAgent;
  }
}
