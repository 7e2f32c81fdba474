import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { idOf, renderApp } from '../../../test/render-app';

const at = '2027-01-05T10:00:00.000Z';
const order = {
  id: idOf(1),
  number: 1001,
  product: 'citations',
  state: 'inProgress',
  isActive: true,
  paidAt: at,
  counts: { mismatch: 1 },
};
const details = {
  name: 'Maple Dental',
  address: { lines: ['12 Main Street'], town: 'Salem', region: 'OR', postalCode: '97301' },
  hideAddress: false,
  phone: '(503) 555-0142',
  website: '',
  hours: [],
};
const listing = {
  id: idOf(2),
  orderId: order.id,
  state: 'mismatch',
  title: 'Manta',
  domain: 'manta.com',
  url: 'https://directory.example/maple',
  proof: { result: 'differs', reason: null, at },
  findings: { name: null, address: null, phone: { value: '(503) 555-0124', same: false } },
};

test('a mismatch shows both values, and opens the listing in the phone’s browser', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(`/growth/citations/${idOf(3)}`, {
    'GET /growth/citations/{setId}': { order, details, listings: [listing] },
  });
  expect(await screen.findByText('(503) 555-0124')).toBeOnTheScreen();
  expect(screen.getByText('Your phone')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link', { name: 'Listing' }));
  expect(openURL).toHaveBeenCalledWith(listing.url);
});
