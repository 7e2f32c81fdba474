import { createHash } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { getItem } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { renderApp, sampleMe } from '../../../test/render-app';

const replies = {
  'POST /auth/start': { url: 'https://accounts.example/consent' },
  'POST /auth/finish': { intent: 'signIn', token: 'secret-token', connectionId: null },
  'GET /me': sampleMe,
};

it('signs in through the system browser, and goes on to the link that opened the app', async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'localseo://auth/finish?ticket=t1',
  });
  const { requests } = await renderApp('/settings', replies, { me: null });

  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

  await screen.findByRole('heading', { name: 'Settings' });
  const sent = (key) => requests.find((request) => request.key === key);
  const { ticket, verifier } = sent('POST /auth/finish').body;
  expect(ticket).toBe('t1');
  expect(sent('POST /auth/start').body).toMatchObject({
    platform: Platform.OS,
    challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
  expect(getItem('session')).toBe('secret-token');
  expect(sent('GET /me').headers.get('Authorization')).toBe('Bearer secret-token');
});

it('stays on Sign-in with a message when the browser is closed', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await renderApp('/', replies, { me: null });

  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

  expect(await screen.findByText(/Sign-in was cancelled/)).toBeOnTheScreen();
  expect(getItem('session')).toBeNull();
});
