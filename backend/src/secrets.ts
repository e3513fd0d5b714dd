import { hash, randomBytes } from 'node:crypto';

/** Random base64url text: 16 bytes give 22 characters. */
export function randomToken(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}

export function sha256(text: string): string {
  return hash('sha256', text, 'base64url');
}
