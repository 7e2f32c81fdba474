import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { idOf, renderApp, sampleMe } from '../../../test/render-app';
import { navigationRef } from '../../navigation/go';
import { store } from '../../platform/store';

const range = { from: '2027-03-08', to: '2027-03-14' };
const swing = {
  id: idOf(50),
  kind: 'swing',
  title: 'Website clicks down 60%',
  body: 'Branch 2: 20 in 7 days, against 50 the week before.',
  target: { type: 'metric', metric: 'websiteClicks', locationId: idOf(2), range },
  swing: { rise: false, unusual: true },
  read: false,
  createdAt: '2027-03-17T09:00:00.000Z',
};
const data = {
  kind: 'swing',
  refId: idOf(2),
  alertId: swing.id,
  workspaceId: sampleMe.workspace.id,
};
const inbox = { 'GET /alerts': { alerts: [swing], next: null }, 'PUT /push-token': undefined };
const replies = { ...inbox, 'POST /alerts/{alertId}/read': swing };

const tapOn = (pushed) => ({
  notification: { request: { identifier: 'n1', content: { data: pushed } } },
});
const tap = (pushed) =>
  act(async () =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(pushed)),
  );
const arriveAt = (name, params = {}) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }));
const permit = (granted, canAskAgain) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });

beforeEach(() => {
  jest.clearAllMocks();
  permit(false, true);
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[phone]' });
});

describe('a tap on a push', () => {
  it('opens the metric with its location and period, from a cold start', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(data));
    await renderApp('/', replies);

    await arriveAt('Metric', { metric: 'websiteClicks' });
    await waitFor(() =>
      expect(store.getState().selection).toMatchObject({
        selection: { location: idOf(2) },
        period: range,
        compare: 'previous',
      }),
    );
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each([
    ['Review', { type: 'review', reviewId: idOf(7) }, { reviewId: idOf(7) }],
    ['Order', { type: 'order', orderId: idOf(8) }, { orderId: idOf(8) }],
  ])('opens the %s while the app is running', async (name, target, params) => {
    await renderApp('/settings', { 'POST /alerts/{alertId}/read': { ...swing, target } });
    await tap(data);
    await arriveAt(name, params);
  });

  it('moves to the workspace that it came from', async () => {
    const other = { ...sampleMe, workspace: { ...sampleMe.workspace, id: idOf(777) } };
    const me = ({ headers }) => (headers.get('X-Workspace') === idOf(777) ? other : sampleMe);
    const { requests } = await renderApp('/settings', { ...replies, 'GET /me': me });
    await tap({ ...data, workspaceId: idOf(777) });

    await arriveAt('Metric');
    const read = requests.find(({ key }) => key === 'POST /alerts/{alertId}/read');
    expect(read.headers.get('X-Workspace')).toBe(idOf(777));
  });

  it('opens the inbox for a summary', async () => {
    await renderApp('/settings', inbox);
    await tap({ kind: 'summary', workspaceId: data.workspaceId });
    await screen.findByText('Website clicks down 60%');
  });

  it('says so when its alert has gone', async () => {
    await renderApp('/settings', inbox);
    await tap(data);
    await screen.findByText('This alert is no longer here');
  });
});

describe('the permission', () => {
  const tokensSent = (requests) =>
    requests.filter(({ key }) => key === 'PUT /push-token').map(({ body }) => body.token);

  it('is asked for only after a yes in the inbox', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
    const { requests } = await renderApp('/alerts', inbox);
    const turnOn = await screen.findByRole('button', { name: 'Turn on notifications' });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(tokensSent(requests)).toEqual([]);

    fireEvent.press(turnOn);
    await waitFor(() => expect(screen.queryByText('Turn on notifications')).toBeNull());
    expect(tokensSent(requests)).toEqual(['ExponentPushToken[phone]']);
  });

  it('registers the device at each start once it is granted', async () => {
    permit(true, true);
    const { requests } = await renderApp('/alerts', inbox);
    await waitFor(() => expect(tokensSent(requests)).toEqual(['ExponentPushToken[phone]']));
  });

  it('leads from Settings to the device’s settings when it is denied', async () => {
    permit(false, false);
    await renderApp('/settings/notifications');
    fireEvent.press(await screen.findByRole('button', { name: 'Open device settings' }));
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
