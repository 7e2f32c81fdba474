import { AppError } from '@local-seo/core/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import { idOf, renderApp, sampleMe } from '../../../test/render-app';

const pending = {
  id: idOf(70),
  number: 1001,
  product: 'citations',
  state: 'pending',
  scope: 'Branch 1',
  siteId: null,
  quantity: 10,
  delivered: 0,
  unitCents: 200,
  amountCents: 2000,
  currency: 'USD',
  refundedCents: 0,
  refundingCents: 0,
  paidAt: null,
  coversUntil: null,
  paymentRef: null,
  receiptUrl: null,
  createdAt: '2027-03-17T09:00:00.000Z',
  expiresAt: '2027-03-17T09:30:00.000Z',
  lines: [{ description: 'Branch 1', quantity: 10 }],
  isPayable: true,
  attempt: null,
  history: [],
};
const path = `/checkout/${pending.id}`;

test('closing the payment page on a phone asks the server, which decides', async () => {
  let order = pending;
  jest.spyOn(WebBrowser, 'openAuthSessionAsync').mockResolvedValue({ type: 'cancel' });
  const { requests } = await renderApp(path, {
    'GET /orders/{orderId}': () => order,
    'POST /orders/{orderId}/pay': { url: 'https://pay.example.test/1' },
    'POST /orders/{orderId}/check': () => (order = { ...pending, state: 'paid', paymentRef: 'P1' }),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Pay $20.00' }));
  await screen.findByText('Payment received');
  expect(requests.find(({ key }) => key.endsWith('/pay')).body).toEqual({ platform: Platform.OS });
});

test('a refusal is shown beside Pay', async () => {
  await renderApp(path, {
    'GET /orders/{orderId}': pending,
    'POST /orders/{orderId}/pay': () =>
      Promise.reject(new AppError('not_set_up', 'This cannot be bought here.')),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Pay $20.00' }));
  await screen.findByText('This cannot be bought here.');
});

test('a viewer is told who can pay', async () => {
  const me = { ...sampleMe, workspace: { ...sampleMe.workspace, role: 'viewer' } };
  await renderApp(path, { 'GET /orders/{orderId}': pending }, { me });
  await screen.findByText('Only an owner or a manager can pay.');
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});
