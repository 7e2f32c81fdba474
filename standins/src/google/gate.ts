import { setTimeout as sleep } from 'node:timers/promises';
import type { Context, MiddlewareHandler } from 'hono';
import { locationIdsOf } from './directory';
import type { Directory, User } from './directory';
import { errors, overQuota } from './errors';
import { BUSINESS_SCOPE } from './tokens';
import type { Tokens } from './tokens';

const apis = [
  { api: 'oauth', host: 'oauth2', path: /^\/(token|revoke|oauth2\/)/ },
  { api: 'reviews', host: 'mybusiness', path: /^\/v4\// },
  { api: 'accounts', host: 'mybusinessaccountmanagement', path: /^\/v1\/accounts$/ },
  { api: 'verifications', host: 'mybusinessverifications', path: /\/VoiceOfMerchantState$/ },
  { api: 'performance', host: 'businessprofileperformance', path: /^\/v1\/locations\/\d+[:/%]/ },
  { api: 'locations', host: 'mybusinessbusinessinformation', path: /^\/v1\// },
] as const;

export interface GoogleRequest {
  api: (typeof apis)[number]['api'];
  method: string;
  path: string;
  query: URLSearchParams;
  /** The id in the path. */
  location?: string;
  /** The email of whoever the access token belongs to. */
  user?: string;
  /** 0 until it is answered. */
  status: number;
  /** Real time, in milliseconds. */
  at: number;
}

/** Without `api`, every API fails but `oauth`. Without `times`, it fails until cleared. */
export type FailureScope = Partial<Pick<GoogleRequest, 'api' | 'method' | 'location' | 'user'>> & {
  times?: number;
};

/**
 * `hang` never answers, `nonsense` is a 200 of the wrong shape, `notJson` a 200 that holds a web
 * page, and `lostAnswer` does the work, then answers 503.
 */
export type Failure =
  | keyof typeof errors
  | 'hang'
  | 'nonsense'
  | 'notJson'
  | 'lostAnswer'
  | { delayMs: number };

export interface SignedIn {
  Variables: { user: User };
}

const NONSENSE = Object.fromEntries(
  'accounts locations multiDailyMetricTimeSeries searchKeywordsCounts reviews locationReviews comment name hasVoiceOfMerchant'
    .split(' ')
    .map((field) => [field, 42]),
);
const MINUTE_MS = 60_000;

const applies = (scope: FailureScope, request: GoogleRequest) =>
  scope.times !== 0 &&
  (scope.api ? scope.api === request.api : request.api !== 'oauth') &&
  (['method', 'location', 'user'] as const).every(
    (key) => scope[key] === undefined || scope[key] === request[key],
  );

/** What stands before every API: the log, failures on demand, credentials and the quota. */
export function createGate(directory: Directory, tokens: Tokens, quotaPerMinute: number) {
  const requests: GoogleRequest[] = [];
  const failures = new Set<{ scope: FailureScope; failure: Failure }>();
  const admitted = new Map<string, number[]>();

  function spendQuota(service: string) {
    const times = admitted.get(service) ?? [];
    admitted.set(service, times);
    while ((times[0] ?? Infinity) <= Date.now() - MINUTE_MS) times.shift();
    if (times.length >= quotaPerMinute) throw overQuota(service, quotaPerMinute);
    times.push(Date.now());
  }

  function takeFailure(request: GoogleRequest) {
    const found = [...failures].find(({ scope }) => applies(scope, request));
    if (found?.scope.times) found.scope.times--;
    return found?.failure;
  }

  async function answerWith(failure: Failure | undefined, service: string, c: Context) {
    if (failure === undefined || failure === 'lostAnswer') return undefined;
    if (typeof failure === 'object') return sleep(failure.delayMs, undefined);
    if (failure === 'nonsense') return c.json(NONSENSE);
    if (failure === 'notJson') return c.html('<h1>Sign in to this network</h1>');
    if (failure !== 'hang') throw errors[failure](service);
    await new Promise((resolve) => c.req.raw.signal.addEventListener('abort', resolve));
    throw errors.unavailable();
  }

  const log: MiddlewareHandler<SignedIn & { Variables: { request?: GoogleRequest } }> = async (
    c,
    next,
  ) => {
    await next();
    const request = c.get('request');
    if (request) request.status = c.res.status;
  };

  const admit: typeof log = async (c, next) => {
    const { method, path } = c.req;
    const called = apis.find((one) => one.path.test(path));
    if (!called) return next();
    const service = `${called.host}.googleapis.com`;
    const claims = tokens.read(c.req.header('authorization')?.replace(/^Bearer /i, ''));
    const request = {
      api: called.api,
      method,
      path,
      query: new URL(c.req.url).searchParams,
      location: /\/locations\/(\d+)/.exec(path)?.[1],
      user: claims?.email,
      status: 0,
      at: Date.now(),
    };
    requests.push(request);
    c.set('request', request);

    const failure = takeFailure(request);
    const answer = await answerWith(failure, service, c);
    if (answer) return answer;
    if (called.api !== 'oauth') {
      const user = claims?.kind === 'access' && directory.users.get(claims.email);
      if (!user) throw errors.unauthenticated();
      if (!claims.scopes.includes(BUSINESS_SCOPE)) throw errors.scope(service);
      spendQuota(service);
      c.set('user', user);
    }
    await next();
    if (failure === 'lostAnswer') throw errors.unavailable();
  };

  const controls = {
    requests,
    /** Returns a function that ends this failure. */
    fail(scope: FailureScope, failure: Failure) {
      const rule = { scope: { ...scope }, failure };
      failures.add(rule);
      return () => void failures.delete(rule);
    },
    clearFailures: () => failures.clear(),
  };

  return { middleware: [log, admit], controls };
}

/** The location, if the user manages it. */
export function managedLocation(directory: Directory, user: User, id: string) {
  const location = directory.locations.get(id);
  if (!location) throw errors.notFound();
  if (!locationIdsOf(user).includes(id)) throw errors.forbidden();
  return location;
}

export function accountOf(user: User, id: string) {
  const account = user.accounts.find((one) => one.id === id);
  if (!account) throw errors.forbidden();
  return account;
}
