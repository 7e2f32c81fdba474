import { calculateJwkThumbprint, exportJWK, generateKeyPair, SignJWT } from 'jose';
import type { User } from './directory';
import { CLIENT_ID } from './tokens';

async function createKey() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const jwk = await exportJWK(publicKey);
  const kid = await calculateJwkThumbprint(jwk);
  return { privateKey, jwk: { ...jwk, kid, alg: 'RS256', use: 'sig' } };
}

// RSA keys are slow to make, so a process makes one, when it is first needed.
let key: ReturnType<typeof createKey> | undefined;
const signingKey = () => (key ??= createKey());

export const publicKeys = async () => ({ keys: [(await signingKey()).jwk] });

export async function idToken(user: User, nonce?: string) {
  const { privateKey, jwk } = await signingKey();
  const { email, name, emailVerified } = user;
  return new SignJWT({ azp: CLIENT_ID, email, email_verified: emailVerified, name, nonce })
    .setProtectedHeader({ alg: 'RS256', kid: jwk.kid, typ: 'JWT' })
    .setIssuer('https://accounts.google.com')
    .setAudience(CLIENT_ID)
    .setSubject(user.sub)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(privateKey);
}
