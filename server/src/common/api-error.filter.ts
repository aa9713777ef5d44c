import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import pg from 'pg';

import { RoutingError } from '../../../core/routing/routing-error.ts';
import { DatabaseUnavailableError } from '../database/database-unavailable-error.ts';
import { ApiError } from './api-error.ts';
import type { ErrorDto } from './dto/error.dto.ts';

const DATA_EXCEPTION_CLASS = '22';
const TRANSACTION_ROLLBACK_CLASS = '40';
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** Answers every failure as `{statusCode, code, message}`, without internal details. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const body = describeError(error);
    if (body.statusCode === HttpStatus.INTERNAL_SERVER_ERROR) {
      this.logger.error(error instanceof Error ? error.stack : String(error));
    }

    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) response.destroy();
    else response.status(body.statusCode).type('json').set('Cache-Control', 'no-store').json(body);
  }
}

function describeError(error: unknown): ErrorDto {
  if (error instanceof ApiError) return createBody(error.getStatus(), error.message, error.code);
  if (error instanceof HttpException) return createBody(error.getStatus(), error.message);
  if (error instanceof RoutingError) {
    return createBody(HttpStatus.UNPROCESSABLE_ENTITY, error.message, error.code);
  }
  if (error instanceof DatabaseUnavailableError) {
    return createBody(HttpStatus.SERVICE_UNAVAILABLE, 'The database is unavailable');
  }
  if (error instanceof pg.DatabaseError) return describeSqlState(error.code ?? '');
  if (isMiddlewareRefusal(error)) return createBody(error.status, error.message);
  return createBody(HttpStatus.INTERNAL_SERVER_ERROR, 'Internal server error');
}

function describeSqlState(sqlState: string): ErrorDto {
  if (sqlState.startsWith(DATA_EXCEPTION_CLASS)) {
    return createBody(
      HttpStatus.BAD_REQUEST,
      'A value is out of range or has an invalid character',
    );
  }
  if (sqlState.startsWith(TRANSACTION_ROLLBACK_CLASS)) {
    return createBody(HttpStatus.SERVICE_UNAVAILABLE, 'A concurrent write conflicted; retry');
  }
  if (sqlState === FOREIGN_KEY_VIOLATION) {
    return createBody(HttpStatus.NOT_FOUND, 'A referenced resource does not exist');
  }
  if (sqlState === UNIQUE_VIOLATION) {
    return createBody(HttpStatus.CONFLICT, 'The resource already exists');
  }
  return createBody(HttpStatus.INTERNAL_SERVER_ERROR, 'Internal server error');
}

/** Express middleware, such as the body parser, marks a client error with `expose`. */
function isMiddlewareRefusal(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'expose' in error && error.expose === true && 'status' in error;
}

function createBody(statusCode: number, message: string, code = HttpStatus[statusCode]): ErrorDto {
  return { statusCode, code, message };
}
