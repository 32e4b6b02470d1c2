import { AppError } from '@glowsmith/engine/errors/AppError';
import { apiErrorSchema } from '@glowsmith/engine/store/apiErrors';
import type { AxiosInstance, AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { create, isAxiosError } from 'axios';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import type { DeviceServices } from '../DeviceServices';
import { readSession } from './storedSession';

export const REQUEST_TIMEOUT_MILLISECONDS = 10_000;
/** A transfer may take any time, but not this long without progress. */
export const STALL_TIMEOUT_MILLISECONDS = 30_000;

export interface TransferOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress(progress: number): void;
}

function parseErrorBody(body: unknown): z.infer<typeof apiErrorSchema> | undefined {
  try {
    return apiErrorSchema.parse(
      body instanceof ArrayBuffer ? JSON.parse(strFromU8(new Uint8Array(body))) : body,
    );
  } catch {
    // A proxy's error page, for example.
    return undefined;
  }
}

/** Calls the Glowsmith server. Every failure is an `AppError` with a `server.*` code, or `cancelled`. */
export class ServerClient {
  private readonly http: AxiosInstance;

  constructor(
    private readonly services: Pick<DeviceServices, 'serverUrl' | 'secureStore'>,
    private readonly onSessionEnd: () => void,
  ) {
    this.http = create({
      baseURL: services.serverUrl ?? undefined,
      timeout: REQUEST_TIMEOUT_MILLISECONDS,
    });
    this.http.interceptors.request.use(async (config) => {
      const session = await readSession(services.secureStore);
      if (session) config.headers.setAuthorization(`Bearer ${session.token}`);
      return config;
    });
  }

  async request<Result>(schema: z.ZodType<Result>, config: AxiosRequestConfig): Promise<Result> {
    const result = schema.safeParse(await this.send(config));
    if (!result.success) throw new AppError('server.internalError', {}, { cause: result.error });
    return result.data;
  }

  async send(config: AxiosRequestConfig): Promise<unknown> {
    if (!this.services.serverUrl) throw new AppError('server.notConfigured');
    try {
      return (await this.http.request(config)).data;
    } catch (cause) {
      if (!isAxiosError(cause)) throw cause;
      if (config.signal?.aborted) throw new AppError('cancelled');
      if (!cause.response) throw new AppError('server.offline', {}, { cause });
      const {
        code = 'internalError',
        detail = '',
        retryAfterSeconds = 60,
      } = parseErrorBody(cause.response.data) ?? {};
      if (code === 'signInRequired') this.onSessionEnd();
      throw new AppError(`server.${code}`, { detail, seconds: retryAfterSeconds });
    }
  }

  /** Like `send`, with a timeout on stalls instead of on the total time. */
  async transfer(
    config: AxiosRequestConfig,
    { signal, onProgress }: TransferOptions,
  ): Promise<unknown> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MILLISECONDS);
    function reportProgress({ progress = 0 }: AxiosProgressEvent): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MILLISECONDS);
      onProgress(progress);
    }
    const progressOption = config.data
      ? { onUploadProgress: reportProgress }
      : { onDownloadProgress: reportProgress };
    signal.addEventListener('abort', abortRequest);
    if (signal.aborted) abortRequest();
    try {
      return await this.send({
        ...config,
        ...progressOption,
        timeout: 0,
        signal: controller.signal,
      });
    } catch (error) {
      throw controller.signal.aborted && !signal.aborted ? new AppError('server.offline') : error;
    } finally {
      clearTimeout(stallTimer);
      signal.removeEventListener('abort', abortRequest);
    }
  }
}
