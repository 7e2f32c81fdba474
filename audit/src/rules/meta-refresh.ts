import { refreshOf } from '../crawl/recognise';
import type { Rule } from '../rule';

export const metaRefresh: Rule = {
  id: 'meta-refresh',
  type: 'other',
  severity: 'low',
  title: 'Page moves visitors on after a delay',
  why: 'People lose their place, and Google may keep showing the old address.',
  fix: 'Use a permanent (301) redirect, or an ordinary link.',
  on: 'searchable',
  checkPage(reading) {
    const refresh = refreshOf(reading);
    return refresh && { current: refresh.url, detail: `It waits ${refresh.seconds} seconds.` };
  },
};
