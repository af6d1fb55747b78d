import type { Request, Response } from 'express';
import { type DestinationStream, type Logger, pino } from 'pino';
import { pinoHttp } from 'pino-http';

import type { ApiError } from '../http/apiError';
import type { Settings } from './settings';

/** Omits an error's other properties, where TypeORM puts query parameters and body-parser the body. */
function serializeError({ name, message, stack, code }: NodeJS.ErrnoException) {
  return { name, message, code, stack };
}

export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs one line per request, without headers, query string, body or client address. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode === 500 ? 'error' : 'info'),
    serializers: {
      err: serializeError,
      req: ({ id, method, originalUrl }: Request) => ({
        id,
        method,
        path: originalUrl.split('?')[0],
      }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
}

/** Adds the cause of `error` to the request's log line or, lacking one, its code and message. */
export function logRequestError(
  response: Response,
  { cause, code, message, name }: ApiError,
): void {
  response.err = (cause ?? { code, message, name }) as Error;
}
