import { hkdfSync } from 'node:crypto';

/** A 256-bit key from `SECRET_KEY` that serves one `purpose` only. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
}
