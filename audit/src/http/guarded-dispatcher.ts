import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector, type Dispatcher } from 'undici';
import { FetchError } from './fetch-error';

export interface GuardOptions {
  /** Exact origins, such as `http://127.0.0.1:8080`, that may be private. */
  allowedOrigins?: readonly string[];
  resolver?: (hostname: string) => Promise<LookupAddress[]>;
  /** Opens the socket, to one of the addresses that passed the check. */
  connector?: (
    options: buildConnector.Options,
    addresses: LookupAddress[],
    callback: buildConnector.Callback,
  ) => void;
}

const globalIpv6 = ipaddr.parseCIDR('2000::/3');

function isPublic({ address }: LookupAddress): boolean {
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(globalIpv6));
}

/** Never asks DNS again, so a name cannot change its answer between check and connection. */
const connectToChecked: GuardOptions['connector'] & {} = (options, addresses, callback) => {
  const connect = buildConnector({
    autoSelectFamily: true,
    autoSelectFamilyAttemptTimeout: 1_000,
    lookup: (_hostname, _options, done) => done(null, addresses),
  });
  connect(options, callback);
};

/** Refuses non-public addresses as it connects, which covers IP literals and every redirect. */
export function guardedDispatcher({
  allowedOrigins = [],
  resolver = (hostname) => lookup(hostname, { all: true }),
  connector = connectToChecked,
}: GuardOptions = {}): Dispatcher {
  const allowed = new Set(allowedOrigins.map((origin) => new URL(origin).origin));

  async function checkedAddresses({ protocol, hostname, port }: buildConnector.Options) {
    const family = isIP(hostname);
    const addresses = family ? [{ address: hostname, family }] : await resolver(hostname);
    if (addresses.length === 0) throw new FetchError('unknownHost');
    const { origin } = new URL(`${protocol}//${family === 6 ? `[${hostname}]` : hostname}:${port}`);
    if (!allowed.has(origin) && !addresses.every(isPublic)) throw new FetchError('privateAddress');
    return addresses;
  }

  return new Agent({
    // Long cookie and security-policy headers pass Node's 16 KB, and browsers accept them.
    maxHeaderSize: 128 * 1024,
    connect(options, callback) {
      checkedAddresses(options)
        .then((addresses) => connector(options, addresses, callback))
        .catch((error: Error) => callback(error, null));
    },
  });
}
