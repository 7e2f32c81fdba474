import { fireEvent, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { renderApp, sampleMe } from '../../../test/render-app';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: require('react-native').Pressable,
  signInAsync: jest.fn(),
}));

const url = 'https://apple.example/auth/authorize?state=s1&nonce=n1';
const replies = {
  'GET /server': { notice: null, providers: ['google', 'apple'] },
  'POST /auth/start': { url },
  'POST /auth/apple': { ticket: 'from-sheet' },
  'POST /auth/finish': { intent: 'signIn', token: 'secret-token', connectionId: null },
  'GET /me': sampleMe,
};

async function signIn(findButton) {
  const { requests } = await renderApp('/settings', replies, { me: null });
  fireEvent.press(await findButton());
  await screen.findByRole('heading', { name: 'Settings' });
  return (key) => requests.find((request) => request.key === key).body;
}

if (Platform.OS === 'ios') {
  it("signs in through Apple's sheet, bound to the server's state and nonce", async () => {
    signInAsync.mockResolvedValue({ authorizationCode: 'c1', fullName: { givenName: 'Sample' } });
    const sent = await signIn(() => screen.findByTestId('apple-button'));
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ state: 's1', nonce: 'n1' }));
    expect(sent('POST /auth/apple')).toEqual({ state: 's1', code: 'c1', name: 'Sample' });
    expect(sent('POST /auth/finish').ticket).toBe('from-sheet');
  });
} else {
  it("signs in on Apple's page", async () => {
    openAuthSessionAsync.mockResolvedValue({
      type: 'success',
      url: 'localseo://auth/finish?ticket=from-page',
    });
    const sent = await signIn(() => screen.findByRole('button', { name: 'Continue with Apple' }));
    expect(openAuthSessionAsync.mock.calls[0][0]).toBe(url);
    expect(sent('POST /auth/finish').ticket).toBe('from-page');
  });
}
