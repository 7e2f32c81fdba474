export const growthProducts = ['citations', 'authority', 'content'] as const;
export type GrowthProduct = (typeof growthProducts)[number];

/** The states of each product's lines. A new line is in the first. */
export const statesOf = {
  citations: ['queued', 'submitted', 'needsYou', 'live', 'mismatch', 'rejected'],
  authority: ['planned', 'live', 'lost', 'cancelled'],
  content: ['briefed', 'draft', 'changesRequested', 'approved', 'published', 'cancelled'],
} as const;
export type LineState = (typeof statesOf)[GrowthProduct][number];

export const lineStateNames: Record<LineState, string> = {
  queued: 'Queued',
  submitted: 'Submitted',
  needsYou: 'Needs you',
  live: 'Live',
  mismatch: 'Mismatch',
  rejected: 'Rejected',
  planned: 'Planned',
  lost: 'Lost',
  briefed: 'Being written',
  draft: 'Draft to review',
  changesRequested: 'Changes requested',
  approved: 'Approved',
  published: 'Published',
  cancelled: 'Cancelled',
};

export const contentKinds = ['blog', 'landing'] as const;
export type ContentKind = (typeof contentKinds)[number];
export const contentKindNames: Record<ContentKind, string> = {
  blog: 'Blog post',
  landing: 'Landing page',
};

/** What fetching a delivered address showed. `unchecked` says nothing about the work. */
export const proofResults = ['confirmed', 'differs', 'missing', 'unchecked'] as const;
export type ProofResult = (typeof proofResults)[number];

export const MISSES_UNTIL_LOST = 3;

export const detailNames = { name: 'Name', address: 'Address', phone: 'Phone' };

export type Counts = Partial<Record<LineState, number>>;

export const deliveredStates: LineState[] = ['live', 'published'];
const waitingStates: LineState[] = ['needsYou', 'draft'];
export const droppedStates: LineState[] = ['rejected', 'cancelled'];

export function sumCounts(all: Counts[]): Counts {
  const sum: Record<string, number> = {};
  for (const counts of all) {
    for (const [state, count] of Object.entries(counts)) sum[state] = (sum[state] ?? 0) + count;
  }
  return sum;
}

/** A line is resolved once it is delivered or will never be. */
export function progressOf(counts: Counts) {
  const within = (states: LineState[]) => states.reduce((sum, key) => sum + (counts[key] ?? 0), 0);
  const delivered = within(deliveredStates);
  return {
    total: Object.values(counts).reduce((sum, count) => sum + count, 0),
    delivered,
    resolved: delivered + within(droppedStates),
    waiting: within(waitingStates),
  };
}

/** The percentage of published listings that are right. Rounded down, so 100 means all of them. */
export const consistencyOf = ({ live = 0, mismatch = 0 }: Counts) =>
  live + mismatch === 0 ? null : Math.floor((100 * live) / (live + mismatch));

/** Google's spam policy asks for one of these on a paid link. */
export const isMarkedAsPaid = (rel: string[]) =>
  rel.includes('sponsored') || rel.includes('nofollow');

/** One page goes by several addresses: with and without `https`, `www` and a last slash. */
export const shortAddress = (url: string) => url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
