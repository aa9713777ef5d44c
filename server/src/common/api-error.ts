import { HttpException, type HttpStatus } from '@nestjs/common';

/** A refusal with a stable `code`, which the app translates. `message` is technical. */
export class ApiError extends HttpException {
  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
  ) {
    super(message, status);
  }
}
