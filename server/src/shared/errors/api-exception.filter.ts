import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Request, Response } from 'express';

import { ApiException } from './ApiException';

/** Nest throws `HttpException`, and Express middleware throws errors with a `status`. */
function getErrorStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return (error as { status?: number } | null)?.status ?? 500;
}

function convertToApiException(error: unknown): ApiException {
  if (error instanceof ApiException) return error;
  const status = getErrorStatus(error);
  if (status === 404) return new ApiException('notFound');
  if (status === 413) return new ApiException('requestTooLarge');
  // The message is dropped, because a JSON syntax error quotes the body, which may hold an API key.
  return new ApiException(status < 500 ? 'invalidRequest' : 'internalError');
}

/** Gives every failure the body of `apiErrorSchema`, and logs the unexpected ones. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const { status, body } = convertToApiException(error);
    if (body.code === 'internalError' && !request.readableAborted) {
      // A DrizzleQueryError's own message lists the query's parameters.
      const cause = error instanceof DrizzleQueryError ? error.cause : error;
      this.logger.error(String(cause), (cause as Error | undefined)?.stack);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (body.retryAfterSeconds) response.setHeader('Retry-After', body.retryAfterSeconds);
    response.status(status).type('json').json(body);
  }
}
