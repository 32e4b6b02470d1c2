import { BYTES_PER_MEGABYTE } from '@glowsmith/engine/assets/assetLimits';
import { AppError } from '@glowsmith/engine/errors/AppError';
import { throwIfCancelled } from '@glowsmith/engine/errors/cancellation';
import type { TransferOptions } from '@glowsmith/engine/git/GitClient';
import { type GitTransport, MAX_DOWNLOAD_BYTES } from '@glowsmith/engine/git/remote/GitTransport';
import { getHost } from '@glowsmith/engine/git/remote/remoteAddress';
import axios, { type AxiosProgressEvent } from 'axios';
import { Buffer } from 'buffer';

/** A GET only lists refs. A POST carries a packfile, and runs until it ends or is cancelled. */
const DISCOVERY_TIMEOUT_MILLISECONDS = 20_000;

type HttpClient = ReturnType<GitTransport['createHttpClient']>;

/** isomorphic-git's own client needs a streaming `fetch`, and can neither be cancelled nor limited. */
export function createGitHttpClient({ signal, onProgress }: TransferOptions): HttpClient {
  return {
    async request({ url, method = 'GET', headers, body }) {
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      let isTooLarge = false;
      function reportProgress({ progress }: AxiosProgressEvent): void {
        if (method === 'POST') onProgress?.({ phase: 'transferring', fraction: progress ?? null });
      }

      throwIfCancelled(signal);
      signal?.addEventListener('abort', abortRequest);
      try {
        const response = await axios.request<ArrayBuffer>({
          url,
          method,
          headers,
          // isomorphic-git types a body as an async iterator, but passes and accepts arrays of chunks.
          data: body && new Uint8Array(Buffer.concat(body as unknown as Uint8Array[])).buffer,
          responseType: 'arraybuffer',
          signal: controller.signal,
          timeout: method === 'GET' ? DISCOVERY_TIMEOUT_MILLISECONDS : 0,
          validateStatus: null,
          onUploadProgress: url.endsWith('git-receive-pack') ? reportProgress : undefined,
          onDownloadProgress(event) {
            reportProgress(event);
            isTooLarge = event.loaded > MAX_DOWNLOAD_BYTES;
            if (isTooLarge) abortRequest();
          },
        });
        return {
          url,
          statusCode: response.status,
          statusMessage: response.statusText,
          headers: { 'content-type': String(response.headers['content-type']) },
          body: [new Uint8Array(response.data)] as never,
        };
      } catch (cause) {
        throwIfCancelled(signal);
        throw isTooLarge
          ? new AppError('git.downloadTooLarge', { max: MAX_DOWNLOAD_BYTES / BYTES_PER_MEGABYTE })
          : new AppError('git.unreachable', { host: getHost(url) }, { cause });
      } finally {
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
