import { fork } from 'node:child_process';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { screen, waitFor } from '@testing-library/react-native';

import { openApp } from '../../test/render-app';
import { queryClient } from '../platform/query-cache';
import { navigationRef } from './go';
import { isTab, screenNames, screens } from './screens';

let server;
let sample;
let refused;

beforeAll(async () => {
  server = fork('app/test/sample-server.mts', {
    cwd: `${__dirname}/../../..`,
    execArgv: ['--import', 'tsx'],
  });
  sample = await new Promise((resolve, reject) => {
    server.once('message', resolve).once('exit', () => reject(new Error('The server stopped.')));
  });
}, 600_000);

afterAll(
  () => server.connected && new Promise((resolve) => server.once('exit', resolve).disconnect()),
);

// The presets have no working `fetch`.
beforeEach(() => {
  refused = [];
  globalThis.fetch = async (address, { method, body: sent } = {}) => {
    const { pathname, search } = new URL(address);
    const headers = { authorization: sample.authorization, 'content-type': 'application/json' };
    const reply = await new Promise((resolve) =>
      request(sample.url + pathname + search, { method, headers, agent: false }, resolve).end(sent),
    );
    if (reply.statusCode >= 400) refused.push(`${reply.statusCode} ${pathname}`);
    const body = (await buffer(reply)).toString();
    return new Response(body || null, { status: reply.statusCode, headers: reply.headers });
  };
});

function linkTo(name) {
  const path = screens[name].path.replace(/:(\w+)/g, (_, param) => {
    if (!sample.params[param]) throw new Error(`Give ${param} a value in test/sample-server.mts.`);
    return sample.params[param];
  });
  return path === '*' ? '/no/such/screen' : `/${path}`;
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** What a browser forgives and a phone does not. */
function faultsIn(node, insideText = false) {
  if (typeof node === 'string') return insideText ? [] : [`"${node}" is outside a Text`];
  const { type, props, children } = node;
  if (typeof type !== 'string') return children.flatMap((child) => faultsIn(child, insideText));
  const isControl = type === 'TextInput' || (props.accessible && props.onClick);
  const name = props.accessibilityLabel ?? props['aria-label'] ?? textOf(node);
  return [
    ...(/^[a-z]/.test(type) ? [`<${type}> exists only in browsers`] : []),
    ...(isControl && !name ? [`A ${props.role ?? type} has no name for screen readers`] : []),
    ...children.flatMap((child) => faultsIn(child, /Text/.test(type))),
  ];
}

/** These only pass the user on. */
const passOn = ['AuthFinish', 'Alert'];

describe.each([
  ['a phone with large text', { width: 390, fontScale: 2 }, screenNames],
  ['a tablet', { width: 1180 }, screenNames.filter((name) => isTab(name) || screens[name].follows)],
])('on %s', (_, size, names) => {
  test.each(names)('%s renders the real server’s data', async (name) => {
    const complaints = jest.spyOn(console, 'error').mockClear();
    await openApp(linkTo(name), name === 'SignIn' ? null : sample.me, size);
    await waitFor(
      () => {
        expect(queryClient.isFetching()).toBe(0);
        expect(screen.queryAllByLabelText('Loading').length).toBe(0);
      },
      { timeout: 120_000 },
    );

    if (!passOn.includes(name)) expect(navigationRef.getCurrentRoute()?.name).toBe(name);
    expect(refused).toEqual([]);
    expect(textOf(screen.root)).not.toMatch(
      /ran into a problem|did not load|undefined|NaN|\[object/,
    );
    expect(faultsIn(screen.root)).toEqual([]);
    expect(complaints.mock.calls.filter(([text]) => !/not wrapped in act/.test(text))).toEqual([]);
  });
});
