import { createCipheriv, createDecipheriv, createHash, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Config } from './config';
import { SetupError } from './setup-error';

export const randomToken = () => randomBytes(32).toString('base64url');

/** What is stored in place of a random token that we only need to recognise. */
export const digest = (token: string) => createHash('sha256').update(token).digest('base64url');

function keyFromFile(dataDir: string) {
  const path = join(dataDir, 'secret.key');
  if (!existsSync(path)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(path, randomToken(), { mode: 0o600, flag: 'wx', flush: true });
  }
  return readFileSync(path, 'utf8').trim();
}

function deriveKeys(secret: string) {
  const derive = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  return {
    id: derive('id').toString('hex', 0, 4),
    encryption: derive('encryption'),
    signing: derive('signing'),
  };
}

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts what is stored in `…Sealed` columns, and holds the keys that sign sessions. */
export function createSecrets(config: Config) {
  const current = deriveKeys(config.SECRET_KEY ?? keyFromFile(config.DATA_DIR));
  const known = [current, ...config.PREVIOUS_SECRET_KEYS.map(deriveKeys)];
  const keysFor = (id: string | undefined) => known.find((keys) => keys.id === id);

  return {
    keyId: current.id,
    signingKey: current.signing,
    /** The signing key with that id, which may be a previous one. */
    verifyingKey: (id: string | undefined) => keysFor(id)?.signing,

    seal(text: string) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', current.encryption, iv);
      const bytes = Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
      return `${current.id}.${bytes.toString('base64url')}`;
    },

    open(sealed: string) {
      const [id, encoded = ''] = sealed.split('.');
      const keys = keysFor(id);
      if (!keys) throw new SetupError('SECRET_KEY is not the key that this value was sealed with.');
      const bytes = Buffer.from(encoded, 'base64url');
      const decipher = createDecipheriv(
        'aes-256-gcm',
        keys.encryption,
        bytes.subarray(0, IV_BYTES),
      );
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
      return Buffer.concat([text, decipher.final()]).toString();
    },
  };
}

export type Secrets = ReturnType<typeof createSecrets>;
