import type { Config } from './config';
import type { Env } from './settings';
import { SetupError } from './setup-error';

const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

function isPlainHttpAbroad(address = '') {
  const url = URL.canParse(address) ? new URL(address) : null;
  return url?.protocol === 'http:' && !isLoopback(url.hostname);
}

/** Settings that are valid one by one, but would leak or lose data. */
export function refuseUnsafeSettings(config: Config, env: Env, role = 'all') {
  const { HOST, PUBLIC_URL, DATABASE_URL, SECRET_KEY } = config;
  const isPublic = PUBLIC_URL?.startsWith('https:');
  const providers = ['GOOGLE_BASE_URL', 'APPLE_BASE_URL', 'SQUARE_BASE_URL', 'EXPO_BASE_URL'];

  const faults = [
    !isLoopback(HOST) &&
      !PUBLIC_URL &&
      'PUBLIC_URL: must be set when HOST is not a loopback address',
    isPlainHttpAbroad(PUBLIC_URL) &&
      'PUBLIC_URL: must be https, or sessions would travel unencrypted',
    isPublic &&
      DATABASE_URL &&
      !SECRET_KEY &&
      'SECRET_KEY: must be set with DATABASE_URL, since a key file would be lost with this machine',
    SECRET_KEY &&
      new Set(SECRET_KEY).size < 10 &&
      'SECRET_KEY: is not random. Make one: openssl rand -hex 32',
    role !== 'all' &&
      !DATABASE_URL &&
      `DATABASE_URL: must be set for --role ${role}; the embedded database serves one process`,
    ...providers.map((name) => isPlainHttpAbroad(env[name]) && `${name}: must be https`),
  ].filter(Boolean);
  if (faults.length > 0) throw new SetupError(`Unsafe settings:\n  ${faults.join('\n  ')}`);
}
