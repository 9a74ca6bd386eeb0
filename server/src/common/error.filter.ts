import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import type { Language } from '../../../shared/enums';
import { ERROR_STATUS, type ErrorBody } from '../../../shared/responses/common';
import { VALIDATION_WORDING } from '../../../shared/validation/wording';
import { isOutage } from '../database/database-errors';
import { ApiError } from './api-error';
import { createWording, languageOf } from './language';
import { InvalidFieldsError } from './payload.pipe';

const wordProblem = createWording(VALIDATION_WORDING);

function fromInvalidFields({ message, problems }: InvalidFieldsError, language: Language) {
  const fields = Object.entries(problems).map(([field, { rule, values }]) => [
    field,
    wordProblem(language, rule, values),
  ]);
  return new ApiError('invalid_fields', message, { fields: Object.fromEntries(fields) });
}

/** The router and the body parsers refuse a request with errors of their own. */
function fromFramework(error: Error): ApiError | undefined {
  const status = 'status' in error ? Number(error.status) : HttpStatus.INTERNAL_SERVER_ERROR;
  if (status === HttpStatus.NOT_FOUND) {
    return new ApiError('not_found', 'This route does not exist.');
  }
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new ApiError('too_large', 'The request body is too large.');
  }
  return status < HttpStatus.INTERNAL_SERVER_ERROR
    ? new ApiError('bad_request', error.message)
    : undefined;
}

@Catch()
export class ErrorFilter implements ExceptionFilter<Error> {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: Error, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { code, message, details } = this.explain(error, response.req);
    if (details.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    this.send(response.status(ERROR_STATUS[code]), { code, message, ...details });
  }

  protected send(response: Response, body: ErrorBody): void {
    response.json(body);
  }

  private explain(error: Error, request: Request): ApiError {
    if (error instanceof ApiError) {
      return error;
    }
    if (error instanceof InvalidFieldsError) {
      return fromInvalidFields(error, languageOf(request));
    }
    return fromFramework(error) ?? this.reportFailure(error);
  }

  private reportFailure(error: Error): ApiError {
    this.logger.error('A request failed', error);
    return isOutage(error)
      ? new ApiError('unavailable', 'The service is unavailable. Try again shortly.')
      : new ApiError('internal', 'Something went wrong on our side.');
  }
}
