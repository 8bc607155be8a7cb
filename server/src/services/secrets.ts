import { createHash, hkdfSync, subtle, type webcrypto } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export interface Secrets {
  signingKey: webcrypto.CryptoKey;
  /** Encrypts a text for storage. */
  seal(text: string): Promise<string>;
  unseal(sealed: string): Promise<string>;
}

export async function deriveSecrets(appSecret: string): Promise<Secrets> {
  const derive = (use: string): Buffer<ArrayBuffer> =>
    Buffer.from(hkdfSync('sha256', appSecret, '', use, 32));
  const sealingKey = derive('sealing');
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  return {
    signingKey: await subtle.importKey('raw', derive('signing'), hmac, false, ['sign', 'verify']),
    seal: (text) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(sealingKey),
    unseal: async (sealed) =>
      Buffer.from((await compactDecrypt(sealed, sealingKey)).plaintext).toString(),
  };
}

export function sha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}
