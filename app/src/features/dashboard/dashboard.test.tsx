import { byMetric } from '@local-seo/core/metrics';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { idOf, renderApp } from '../../../test/render-app';

const range = { from: '2026-12-01', to: '2026-12-07' };
const comparisonRange = { from: '2026-11-24', to: '2026-11-30' };
const period = {
  range,
  comparisonRange,
  settledDay: range.to,
  compared: { current: range, previous: comparisonRange },
};

function performance({ query }) {
  const daily = query.location ? 10 : 30;
  const seriesFrom = (from, value) => ({ from, values: byMetric(() => Array(7).fill(value)) });
  return {
    ...period,
    locations: { total: 2, withData: 2, compared: 2 },
    figures: byMetric(() => ({ total: 7 * daily, current: 7 * daily, previous: 0, delta: 'new' })),
    series: seriesFrom(range.from, daily),
    comparisonSeries: seriesFrom(comparisonRange.from, 0),
    fetchedAt: '2026-12-10T08:00:00.000Z',
  };
}

const replies = {
  'GET /performance': performance,
  'GET /performance/locations': { ...period, locations: [] },
  'GET /sync': { total: 2, done: 2, pending: 0, problems: [] },
};

const expectCalls = (text) =>
  waitFor(() =>
    expect(within(screen.getByTestId('metric-calls')).getByText(text)).toBeOnTheScreen(),
  );

it('draws the native chart, reads a touched day, and follows the switcher', async () => {
  await renderApp('/', replies);
  await expectCalls('210');
  const chart = screen.getByRole('img', { name: /Views by day/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 220 } } });
  await waitFor(() => expect(within(chart).UNSAFE_getAllByType(Path).length).toBeGreaterThan(4));
  const surface = chart.findAll((node) => !!node.props.onPointerLeave)[0];
  await act(async () => surface.props.onResponderGrant({ nativeEvent: { locationX: 300 } }));
  expect(screen.getByText('Mon, Dec 7, 2026')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: /Switch location/ }));
  fireEvent.press(await screen.findByText('Branch 2'));
  await expectCalls('70');
});

it('opens a metric from a link, with its location and period', async () => {
  const { requests } = await renderApp(
    `/metrics/calls?location=${idOf(2)}&from=${range.from}&to=${range.to}`,
    replies,
  );
  await expectCalls('70');
  expect(screen.getByRole('button', { name: 'Switch location: Branch 2' })).toBeOnTheScreen();
  expect(requests.findLast(({ key }) => key === 'GET /performance').query).toEqual({
    location: idOf(2),
    ...range,
    compare: 'previous',
  });
});

it('opens the calendar, and keeps the figures offline with writes disabled', async () => {
  await renderApp('/', replies);
  await expectCalls('210');
  fireEvent.press(screen.getByRole('radio', { name: 'Custom' }));
  expect(await screen.findByText('December')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  act(() => onlineManager.setOnline(false));
  await expectCalls('210');
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
});
