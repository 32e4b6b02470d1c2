import { type PipeTransform, StandardSchemaValidationPipe } from '@nestjs/common';

import { ApiException } from './ApiException';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Validates each parameter that declares a `schema`, and reports the first issue of each field. */
export function createValidationPipe(): PipeTransform {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const fields: Record<string, string> = {};
      for (const issue of issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
        fields[issue.path?.join('.') ?? ''] ??= issue.message;
      }
      return new ApiException('invalidRequest', { fields });
    },
  });
}
