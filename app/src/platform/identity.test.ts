import { dropIdentity, forgetUser, setIdentity } from './identity';
import { openQueries, queryClient, saveQueries } from './query-cache';
import { select } from './selection';
import { applySelectionParams } from './selection-params';
import { userStorage } from './storage';
import { store } from './store';

const member = (user, workspace = 'w1') => ({ user: { id: user }, workspace: { id: workspace } });
const selection = () => store.getState().selection;
const restart = () => {
  saveQueries();
  openQueries('ann:w1');
};

beforeEach(() => setIdentity(member('ann')));
afterEach(forgetUser);

it('keeps data whose refetch failed, through two restarts', async () => {
  queryClient.setQueryData(['figures'], 42);
  for (const _ of [1, 2]) {
    await queryClient.prefetchQuery({
      queryKey: ['figures'],
      staleTime: 0,
      queryFn: () => Promise.reject(new Error('down')),
    });
    restart();
  }
  expect(queryClient.getQueryData(['figures'])).toBe(42);
});

it('saves the newest queries that fit, and none that opts out', async () => {
  for (const age of [1, 2, 3])
    queryClient.setQueryData([age], 'x'.repeat(600_000), { updatedAt: Date.now() - age * 1000 });
  await queryClient.prefetchQuery({
    queryKey: ['secret'],
    queryFn: () => 1,
    meta: { persist: false },
  });
  restart();
  expect(queryClient.getQueriesData({}).map(([key]) => key)).toEqual([[1], [2]]);
});

it('gives each workspace its own data and selection', () => {
  queryClient.setQueryData(['figures'], 42);
  select({ group: 'coast' });
  setIdentity(member('ann', 'w2'));
  expect(queryClient.getQueryData(['figures'])).toBeUndefined();
  expect(selection().selection).toEqual({});
  setIdentity(member('ann'));
  expect(selection().selection).toEqual({ group: 'coast' });
});

it('keeps drafts through an expired session for the same user, and for nobody else', async () => {
  userStorage.write('draft', 'Thank you');
  queryClient.setQueryData(['figures'], 42);
  saveQueries();
  await dropIdentity();
  setIdentity(member('ann'));
  expect(userStorage.read('draft')).toBe('Thank you');
  expect(queryClient.getQueryData(['figures'])).toBeUndefined();
  setIdentity(member('bob'));
  expect(userStorage.read('draft')).toBeUndefined();
});

it.each([
  { location: 'nonsense' },
  { days: '13' },
  { from: '2026-02-30', to: '2026-03-05' },
  { from: '2026-03-05', to: '2026-03-01' },
  { from: '2020-01-01', to: '2026-03-01' },
])('ignores the mangled link %j', (params) => {
  const before = selection();
  applySelectionParams(params);
  expect(selection()).toBe(before);
});
