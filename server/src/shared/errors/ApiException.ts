import {
  API_ERROR_STATUSES,
  type ApiErrorBody,
  type ApiErrorCode,
} from '@glowsmith/engine/store/apiErrors';

/** An expected failure, which `ApiExceptionFilter` sends to the client. */
export class ApiException extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(code: ApiErrorCode, details: Omit<ApiErrorBody, 'code'> = {}) {
    super(details.detail ? `${code}: ${details.detail}` : code);
    this.status = API_ERROR_STATUSES[code];
    this.body = { code, ...details };
  }
}
