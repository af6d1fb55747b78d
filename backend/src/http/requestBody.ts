import { describeFirstIssue } from '@sunsill/core';
import express, { type RequestHandler } from 'express';
import type { z } from 'zod';

import { ApiError } from './apiError';

const JSON_MAX_DEPTH = 16;
const DEFAULT_MAX_BYTES = 32 * 1024;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some(child => exceedsDepth(child, maxDepth - 1));
}

function findBodyError(body: unknown): ApiError | undefined {
  if (body === undefined) {
    return new ApiError('body_malformed', 'Expected a body with Content-Type application/json.');
  }
  if (exceedsDepth(body, JSON_MAX_DEPTH)) {
    return new ApiError('body_too_deep', `The body is nested more than ${JSON_MAX_DEPTH} levels.`);
  }
  return undefined;
}

function convertParserError(error: { status?: number }, maxBytes: number): ApiError {
  // The parser's error is not kept as the cause: its message quotes the body, which may hold a code.
  return error.status === 413
    ? new ApiError('body_too_large', `The body is larger than ${maxBytes} bytes.`)
    : new ApiError('body_malformed', 'The body is not valid JSON.');
}

export function createJsonParser(maxBytes = DEFAULT_MAX_BYTES): RequestHandler {
  const parseJson = express.json({ limit: maxBytes });
  return (request, response, next) => {
    parseJson(request, response, error => {
      next(error ? convertParserError(error, maxBytes) : findBodyError(request.body));
    });
  };
}

/** Validates a body, query or path parameter, and throws `invalid_request` naming the field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', describeFirstIssue(result.error));
  return result.data;
}
