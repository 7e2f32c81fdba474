import { isLocalAddress } from '../crawl/site-scope';
import type { Rule } from '../rule';

export const compressionMissing: Rule = {
  id: 'compression-missing',
  type: 'other',
  severity: 'advisory',
  title: 'Pages are sent uncompressed',
  why: 'Compression makes pages several times smaller, so they load sooner on a phone.',
  fix: 'Ask your host to turn on gzip or Brotli.',
  on: 'start',
  checkPage: ({ url, bytes, headers }) =>
    bytes > 20_000 && !headers['content-encoding'] && !isLocalAddress(url) && {},
};
