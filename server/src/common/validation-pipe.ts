import {
  HttpStatus,
  ValidationPipe,
  type ArgumentMetadata,
  type ValidationError,
} from '@nestjs/common';

import { ApiError } from './api-error.ts';

const MAX_MESSAGE_COUNT = 5;

// class-transformer copies every value, in time that is quadratic in an object's property count.
const MAX_PROPERTY_COUNT = 100;
const MAX_VALUE_COUNT = 20_000;

export class RequestValidationPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      stopAtFirstError: true,
      exceptionFactory: (errors) =>
        createValidationError(listMessages(errors, '').slice(0, MAX_MESSAGE_COUNT).join('; ')),
    });
  }

  override async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (this.toValidate(metadata)) assertBoundedSize(value);
    return super.transform(value, metadata).catch((error: Error) => {
      if (error instanceof ApiError) throw error;
      // The validation libraries throw on input such as deep nesting or a lone surrogate.
      throw createValidationError(`The ${metadata.type} cannot be read: ${error.message}`);
    });
  }
}

export function createValidationError(message: string): ApiError {
  return new ApiError(HttpStatus.BAD_REQUEST, 'VALIDATION_FAILED', message);
}

function assertBoundedSize(input: unknown): void {
  const values = [input];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const children = Object.values(value);
    if (!Array.isArray(value) && children.length > MAX_PROPERTY_COUNT) {
      throw createValidationError(`An object has more than ${MAX_PROPERTY_COUNT} properties`);
    }
    if (values.length + children.length > MAX_VALUE_COUNT) {
      throw createValidationError(`The input has more than ${MAX_VALUE_COUNT} values`);
    }
    values.push(...children);
  }
}

function listMessages(errors: ValidationError[], parentPath: string): string[] {
  return errors.flatMap((error) => [
    ...Object.values(error.constraints ?? {}).map((message) => parentPath + message),
    ...listMessages(error.children ?? [], `${parentPath}${error.property}.`),
  ]);
}
