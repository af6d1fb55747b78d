import type { z } from 'zod';

/** Returns `path: message` for the first issue of `error`. */
export function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
