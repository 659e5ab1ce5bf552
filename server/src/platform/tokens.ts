import {hash, randomBytes} from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What the database keeps in place of a secret. */
export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
