import {
  HttpStatus,
  ValidationPipe,
  type ArgumentMetadata,
  type ValidationError,
} from '@nestjs/common';

import { ApiError } from './api-error.ts';

const MAX_MESSAGE_COUNT = 5;

export class RequestValidationPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      stopAtFirstError: true,
      exceptionFactory: (errors) =>
        createRefusal(listMessages(errors, '').slice(0, MAX_MESSAGE_COUNT).join('; ')),
    });
  }

  override transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    return super.transform(value, metadata).catch((error: Error) => {
      if (error instanceof ApiError) throw error;
      // The validation libraries throw on input such as deep nesting or a lone surrogate.
      throw createRefusal(`The ${metadata.type} cannot be read: ${error.message}`);
    });
  }
}

function createRefusal(message: string): ApiError {
  return new ApiError(HttpStatus.BAD_REQUEST, 'VALIDATION_FAILED', message);
}

function listMessages(errors: ValidationError[], parentPath: string): string[] {
  return errors.flatMap((error) => [
    ...Object.values(error.constraints ?? {}).map((message) => parentPath + message),
    ...listMessages(error.children ?? [], `${parentPath}${error.property}.`),
  ]);
}
