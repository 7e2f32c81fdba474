import type { Input } from '@local-seo/core/score';

/** One thing to do about a weak input, and the screen where it is done. */
export const nextSteps: Record<Input, { advice: string; label: string; path: string }> = {
  searchViews: {
    advice: 'Google reads your website to decide which searches you match.',
    label: 'Audit your website',
    path: '/seo',
  },
  mapViews: {
    advice: 'The same name, address and phone in every directory helps Maps trust your listing.',
    label: 'Check your citations',
    path: '/growth?product=citations',
  },
  websiteClicks: {
    advice: 'Make sure that your profile links to a page that works.',
    label: 'Audit your website',
    path: '/seo',
  },
  newReviews: {
    advice: 'Ask this week’s happy customers for a review.',
    label: 'Ask for reviews',
    path: '/ask-for-reviews',
  },
  replyRate: {
    advice: 'Older reviews count too, as soon as you answer them.',
    label: 'Answer reviews',
    path: '/reviews?status=unreplied',
  },
  calls: {
    advice: 'See when they fell, and check the phone number and hours on your profile.',
    label: 'See calls by day',
    path: '/metrics/calls?days=90',
  },
  directions: {
    advice: 'Make sure that your address is right wherever you are listed.',
    label: 'Check your citations',
    path: '/growth?product=citations',
  },
  actionsPerView: {
    advice: 'People read reviews before they call or visit, and notice the replies.',
    label: 'Answer reviews',
    path: '/reviews?status=unreplied',
  },
};
