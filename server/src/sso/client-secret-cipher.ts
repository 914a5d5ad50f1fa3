import { Injectable } from '@nestjs/common';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { deriveKey } from '../auth/derive-key.js';
import { Settings } from '../core/settings.js';
import { SsoError } from './sso-error.js';

@Injectable()
export class ClientSecretCipher {
  private readonly key: Buffer;

  constructor(settings: Settings) {
    this.key = deriveKey(settings.secretKey, 'sso-client-secret');
  }

  encryptSecret(secret: string): Promise<string> {
    return new CompactEncrypt(Buffer.from(secret))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.key);
  }

  async decryptSecret(encryptedSecret: string): Promise<string> {
    try {
      const { plaintext } = await compactDecrypt(encryptedSecret, this.key);
      return Buffer.from(plaintext).toString();
    } catch (cause) {
      throw new SsoError('secret_unreadable', { cause });
    }
  }
}
