import { HttpStatus, ValidationPipe, type ValidationError } from '@nestjs/common';

import { ApiError } from './api-error.ts';

const MAX_MESSAGE_COUNT = 5;

export function createValidationPipe(): ValidationPipe {
  return new ValidationPipe({
    transform: true,
    whitelist: true,
    stopAtFirstError: true,
    exceptionFactory: (errors) => {
      const messages = listMessages(errors, '').slice(0, MAX_MESSAGE_COUNT);
      return new ApiError(HttpStatus.BAD_REQUEST, 'VALIDATION_FAILED', messages.join('; '));
    },
  });
}

function listMessages(errors: ValidationError[], parentPath: string): string[] {
  return errors.flatMap((error) => [
    ...Object.values(error.constraints ?? {}).map((message) => parentPath + message),
    ...listMessages(error.children ?? [], `${parentPath}${error.property}.`),
  ]);
}
