import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

const logger = new Logger('Request');

/** Logs one record per request, without its headers, query or body. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const startTime = performance.now();
  const { method, path } = request;
  response.once('close', () => {
    logger.log({
      method,
      path,
      status: response.writableFinished ? response.statusCode : 'aborted',
      durationMilliseconds: Math.round(performance.now() - startTime),
    });
  });
  next();
}
