import { AppError } from '@local-seo/core/errors';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { Navigator } from '../src/navigation/navigator';
import { lazyFeatures } from '../src/navigation/slot';
import { forgetUser, setIdentity } from '../src/platform/identity';
import { Providers } from '../src/providers';

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

export const idOf = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const workspace = { id: idOf(900), name: 'Sample workspace', role: 'owner' } as const;

export const sampleMe = {
  user: { id: idOf(901), email: 'owner@demo.example', name: 'Sample Owner' },
  workspace: { ...workspace, limited: false, googleConnected: true, hasLocations: true },
  workspaces: [workspace],
};

const sampleLocation = (number: number, title = `Branch ${number}`) => ({
  id: idOf(number),
  title,
  storeCode: null,
  address: `${number} Sample Street`,
  status: 'open',
  phone: null,
  website: null,
  connectionId: idOf(902),
  archived: false,
  purged: false,
  importedAt: '2026-01-01T00:00:00.000Z',
});

/** Answers by endpoint key. A reply is JSON, or a function of the request that may throw an AppError. */
function serve(replies: Record<string, unknown>) {
  const requests = [];
  globalThis.fetch = async (address, { method = 'GET', body, headers } = {}) => {
    const url = new URL(address);
    const line = `${method} ${url.pathname.replace('/api/v1', '')}`;
    const key = Object.keys(replies).find((one) =>
      new RegExp(`^${one.replace(/\{\w+\}/g, '[^/]+')}$`).test(line),
    );
    const request = {
      key: key ?? line,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: body && JSON.parse(body),
      headers: new Headers(headers),
    };
    requests.push(request);
    try {
      if (!key) throw new AppError('not_found', `The test has no reply for ${line}.`);
      const reply = typeof replies[key] === 'function' ? await replies[key](request) : replies[key];
      return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { code, message, fields, status } = error;
      return Response.json({ error: { code, message, fields } }, { status });
    }
  };
  return requests;
}

afterEach(() => act(forgetUser));

/** Starts the whole app on a phone, as if by a link to `path`. `me: null` is signed out. */
export async function renderApp(path = '/', replies = {}, { me = sampleMe } = {}) {
  const requests = serve({
    'GET /healthz': { status: 'ok' },
    'GET /server': { notice: null, providers: ['google', 'apple'] },
    'GET /me': me,
    'GET /locations': [sampleLocation(1), sampleLocation(2)],
    'GET /groups': [],
    ...replies,
  });
  await openApp(path, me);
  return { requests };
}

/** The same, with whatever `fetch` is in place. */
export async function openApp(path, me, { width = 390, fontScale = 1 } = {}) {
  const size = { width, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`localseo:/${path}`);
  onlineManager.setOnline(true);
  setIdentity(me);
  await lazyFeatures.preload();
  render(
    <Providers>
      <Navigator />
    </Providers>,
  );
  // Long enough for the first replies, and for the chart's code.
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}
