import robotsParser from 'robots-parser';
import { type Fetched, textOf } from '../http/bounded-fetch';
import { FetchError } from '../http/fetch-error';
import { isThrottled, type PoliteClient } from './polite-client';

export interface RobotsFile {
  rules: ReturnType<typeof robotsParser>;
  /** Why it could not be read. RFC 9309 then forbids crawling. */
  unreadable: FetchError | Fetched | null;
  forbidsAnything: boolean;
}

const originOf = (url: string) => url.slice(0, url.indexOf('/', 8));

/** The name that robots.txt knows a crawler by, also from `Mozilla/5.0 (compatible; Name/1.0)`. */
const productToken = (userAgent: string) =>
  /compatible;\s*([\w-]+)/i.exec(userAgent)?.[1] ?? userAgent;

/** Each origin's robots.txt, fetched once. */
export class Robots {
  readonly files = new Map<string, RobotsFile>();
  private readonly loading = new Map<string, Promise<RobotsFile>>();
  private readonly name: string;

  constructor(private readonly client: PoliteClient) {
    this.name = productToken(client.userAgent);
  }

  fileFor(url: string): Promise<RobotsFile> {
    const origin = originOf(url);
    const file = this.loading.get(origin) ?? this.load(origin);
    this.loading.set(origin, file);
    return file;
  }

  /** True also where robots.txt was never read, since nothing is known against it. */
  allows(url: string, name = this.name): boolean {
    const file = this.files.get(originOf(url));
    return !file?.forbidsAnything || file.rules.isAllowed(url, name) !== false;
  }

  private async load(origin: string): Promise<RobotsFile> {
    const url = `${origin}/robots.txt`;
    let text = '';
    let unreadable: RobotsFile['unreadable'] = null;
    try {
      const answer = await this.client.fetch(url, {
        wantsBody: (status) => status < 300 || status >= 500,
      });
      if (answer.status >= 500 || isThrottled(answer)) unreadable = answer;
      else text = textOf(answer);
    } catch (error) {
      if (!(error instanceof FetchError)) throw error;
      // The RFC lets endless redirects count as no file at all.
      if (error.reason !== 'redirects') unreadable = error;
    }
    const file = {
      rules: robotsParser(url, text),
      unreadable,
      forbidsAnything: /disallow/i.test(text),
    };
    this.files.set(origin, file);
    this.client.keepDelay((file.rules.getCrawlDelay(this.name) ?? 0) * 1000);
    return file;
  }
}
