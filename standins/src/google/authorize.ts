import { CONSENT_PATH } from './oauth';

interface Choices {
  email: string;
  /** Unticks `business.manage`. */
  declineScope?: boolean;
  cancel?: boolean;
}

/** Goes through the sign-in pages without a browser, and returns where they send the user. */
export async function authorize(authUrl: string | URL, { email, declineScope, cancel }: Choices) {
  const list = await fetch(authUrl);
  const text = await list.text();
  if (!list.ok) throw new Error(`The stand-in refused the sign-in: ${text.split('</h1>')[1]}`);

  const consentUrl = new URL(authUrl);
  consentUrl.pathname = CONSENT_PATH;
  consentUrl.searchParams.set('email', email);
  const body = new URLSearchParams({ decision: cancel ? 'cancel' : 'allow' });
  if (!declineScope) body.set('business', 'on');
  const answer = await fetch(consentUrl, { method: 'POST', body, redirect: 'manual' });
  const callback = answer.headers.get('location');
  if (!callback) throw new Error(`The stand-in has no user ${email}`);
  return callback;
}
