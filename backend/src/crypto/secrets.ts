import { createHash, createHmac, randomBytes } from 'node:crypto';

import { compactDecrypt, CompactEncrypt } from 'jose';

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 hex digest of a high-entropy `token`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** For low-entropy values, which an unkeyed hash would not protect. `purpose` separates the uses. */
export function computeKeyedHash(secretKey: string, purpose: string, value: string): Buffer {
  return createHmac('sha256', secretKey).update(`${purpose}:${value}`).digest();
}

function deriveEncryptionKey(secretKey: string): Buffer {
  return computeKeyedHash(secretKey, 'encryption-key', '');
}

export function encryptText(secretKey: string, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(secretKey));
}

export async function decryptText(secretKey: string, ciphertext: string): Promise<string> {
  const { plaintext } = await compactDecrypt(ciphertext, deriveEncryptionKey(secretKey));
  return Buffer.from(plaintext).toString();
}
