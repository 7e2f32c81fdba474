import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Share } from 'react-native';

import { idOf, renderApp } from '../../../test/render-app';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

it("shares and prints a review link through the phone's own dialogs", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const link = { locationId: idOf(1), title: '<Tom & Jo>', url: 'https://reviews.example/1' };
  await renderApp('/ask-for-reviews', { 'GET /reviews/links': [link] });

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link.url) });

  fireEvent.press(screen.getByRole('button', { name: 'Print card' }));
  const html = expect.stringContaining('&#60;Tom &#38; Jo&#62;');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html }));
});
