import { createHmac } from 'node:crypto';

/** For low-entropy values, which an unkeyed hash would not protect. `purpose` separates the uses. */
export function computeKeyedHash(secretKey: string, purpose: string, value: string): Buffer {
  return createHmac('sha256', secretKey).update(`${purpose}:${value}`).digest();
}
