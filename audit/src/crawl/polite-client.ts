import { setTimeout as sleep } from 'node:timers/promises';
import type { Dispatcher } from 'undici';
import { boundedFetch, type Fetched, type FetchOptions } from '../http/bounded-fetch';
import { FetchError } from '../http/fetch-error';
import { crawlLimits } from './limits';

type Request = Omit<FetchOptions, 'dispatcher' | 'signal'>;

const throttledAttempts = 4;
const failedAttempts = 2;
const firstPauseMs = 500;
/** With doubling, these add up to about a minute. */
const maxPausesInARow = 7;
const answersToRecover = 20;

/** 430 is Shopify's "too many requests". */
export const isThrottled = ({ status, headers }: Fetched) =>
  status === 429 || status === 430 || (status === 503 && headers['retry-after'] !== undefined);

function retryAfterMs({ headers }: Fetched): number {
  const value = headers['retry-after'] ?? '';
  return (/^[\d.]+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now()) || 0;
}

/** Sends the crawl's requests no faster than the site wants them. */
export class PoliteClient {
  concurrency: number;
  /** The site asked for a longer wait than an audit can give. */
  turnedAway = false;
  private delayMs = 0;
  private nextAt = 0;
  private pausedUntil = 0;
  private answers = 0;
  private pausesInARow = 0;

  constructor(
    private readonly connection: { dispatcher: Dispatcher; signal: AbortSignal },
    readonly userAgent: string,
    private maxConcurrency: number,
  ) {
    this.concurrency = maxConcurrency;
  }

  keepDelay(delayMs: number) {
    if (delayMs <= this.delayMs) return;
    this.delayMs = Math.min(delayMs, crawlLimits.retryAfterMs);
    this.concurrency = this.maxConcurrency = 1;
  }

  /** One attempt, outside the site's pace: for other sites' addresses. */
  once(url: string, request: Request): Promise<Fetched> {
    const headers = { 'user-agent': this.userAgent, ...request.headers };
    return boundedFetch(url, { ...request, ...this.connection, headers });
  }

  async fetch(url: string, request: Request): Promise<Fetched> {
    for (let attempt = 1; ; attempt++) {
      await this.waitForTurn();
      try {
        const answer = await this.once(url, request);
        if (isThrottled(answer)) {
          const askedMs = retryAfterMs(answer);
          this.turnedAway ||=
            askedMs > crawlLimits.retryAfterMs || this.pausesInARow > maxPausesInARow;
          if (this.turnedAway) return answer;
          this.slowDown(askedMs);
          if (attempt === throttledAttempts) return answer;
          continue;
        }
        this.pausesInARow = 0;
        if (++this.answers % answersToRecover === 0) {
          this.concurrency = Math.min(this.maxConcurrency, this.concurrency + 1);
        }
        if (answer.status < 500 || attempt >= failedAttempts) return answer;
      } catch (error) {
        const mayPass = error instanceof FetchError && error.reason === 'connection';
        if (!mayPass || attempt >= failedAttempts) throw error;
      }
      await sleep(firstPauseMs, undefined, { signal: this.connection.signal });
    }
  }

  private slowDown(askedMs: number) {
    const now = performance.now();
    // Requests that were under way when the pause began do not lengthen it.
    if (now >= this.pausedUntil) {
      this.concurrency = Math.ceil(this.concurrency / 2);
      this.pausedUntil =
        now + firstPauseMs * 2 ** Math.min(this.pausesInARow++, maxPausesInARow - 1);
    }
    this.answers = 0;
    this.pausedUntil = Math.max(this.pausedUntil, now + askedMs);
    this.nextAt = Math.max(this.nextAt, this.pausedUntil);
  }

  private async waitForTurn() {
    while (performance.now() < this.nextAt) {
      await sleep(this.nextAt - performance.now(), undefined, { signal: this.connection.signal });
    }
    this.nextAt = performance.now() + this.delayMs;
  }
}
