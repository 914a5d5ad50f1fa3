import { hash, randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so its stored hash needs no salt or work factor. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function getBearerToken(headers: IncomingHttpHeaders): string | undefined {
  return headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
}
