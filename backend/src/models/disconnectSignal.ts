import type { Response } from 'express';

import { ApiError } from '../http/apiError';

/** Returns a signal that aborts when the client disconnects before `response` is sent. */
export function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => {
    if (response.writableEnded) return;
    controller.abort(new ApiError('invalid_request', 'The client closed the connection.'));
  });
  return controller.signal;
}
