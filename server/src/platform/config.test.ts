import { expect, it } from 'vitest';

import { readGoogleSettings } from '../providers/google/google';
import { readConfig } from './config';
import { toCsv } from './csv';
import { createSecrets } from './secrets';

it.each([
  [{ PORT: 'http' }, 'PORT: must be a whole number'],
  [{ PUBLIC_URL: 'example.com' }, 'PUBLIC_URL: must be an http or https address'],
  [{ PUBLIC_URL: 'https://example.com/seo' }, 'PUBLIC_URL: must not have a path'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL: must start with postgres://'],
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY: must be at least 32 characters'],
  [{ STAFF_EMAILS: 'a@example.com, b' }, 'STAFF_EMAILS: must be email addresses'],
])('names the setting at fault in %o', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});

it('names a missing credential', () => {
  expect(() => readGoogleSettings({ GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: ' ' })).toThrow(
    'GOOGLE_CLIENT_SECRET: must be set',
  );
});

it('reads settings as people type them', () => {
  const env = {
    PORT: '',
    PUBLIC_URL: ' https://Example.com/ ',
    STAFF_EMAILS: 'A@example.com; b@example.com,',
  };
  expect(readConfig(env)).toMatchObject({
    PORT: 4600,
    PUBLIC_URL: 'https://example.com',
    STAFF_EMAILS: ['a@example.com', 'b@example.com'],
  });
});

it('opens a sealed value with a previous key, but not with another or after tampering', () => {
  const secrets = (env) => createSecrets(readConfig(env));
  const [old, next] = ['a'.repeat(32), 'b'.repeat(32)];
  const sealed = secrets({ SECRET_KEY: old }).seal('tökén');
  expect(secrets({ SECRET_KEY: next, PREVIOUS_SECRET_KEYS: old }).open(sealed)).toBe('tökén');
  expect(() => secrets({ SECRET_KEY: next }).open(sealed)).toThrow('SECRET_KEY');
  expect(() => secrets({ SECRET_KEY: old }).open(`${sealed.slice(0, -8)}AAAAAAAA`)).toThrow(
    'authenticate',
  );
});

it('writes text that looks like a formula as text, and numbers as numbers', () => {
  expect(toCsv([['=1+1', '@x', -5, 'a;b', null]], { isFirstPart: false })).toBe(
    `'=1+1,'@x,-5,"a;b",\r\n`,
  );
});
