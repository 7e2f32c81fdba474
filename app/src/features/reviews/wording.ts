import type { Review } from '@local-seo/core/api/reviews';
import type { Concern } from '@local-seo/core/reviews/privacy';
import type { DraftState, ReplyState, SendFailure } from '@local-seo/core/reviews/reply';

import type { Tone } from '../../ui/tokens';

interface Label {
  label: string;
  tone: Tone;
}

export const replyLabels: Record<ReplyState, Label> = {
  pending: { label: 'Pending at Google', tone: 'accent' },
  posted: { label: 'Posted', tone: 'positive' },
  rejected: { label: 'Rejected by Google', tone: 'negative' },
};

export const draftLabels: Record<DraftState, Label> = {
  draft: { label: 'Draft', tone: 'muted' },
  awaitingApproval: { label: 'Awaiting approval', tone: 'accent' },
  returned: { label: 'Sent back', tone: 'warning' },
  sending: { label: 'Sending', tone: 'accent' },
  failed: { label: 'Failed to send', tone: 'negative' },
};

/** Where a review's reply stands, counting what was typed on this device. */
export function standingOf({ removedAt, draft, reply }: Review, typed: string | undefined): Label {
  if (removedAt) return { label: 'Removed from Google', tone: 'muted' };
  if (draft && (typed === undefined || typed.trim())) return draftLabels[draft.state];
  if (typed?.trim()) return draftLabels.draft;
  return reply ? replyLabels[reply.state] : { label: 'Needs a reply', tone: 'warning' };
}

export const failureMessages: Record<SendFailure, string> = {
  unseenReply:
    'Someone has replied on Google in the meantime. Read their reply above, then send yours again to replace it.',
  reviewRemoved: 'Google no longer has this review.',
  consent: 'Allow replies was withdrawn before it went out.',
  reconnect: 'Our access to Google has ended. Reconnect in Settings, then send it again.',
  refused: 'Google refused it. The profile may be suspended, or no longer managed by this account.',
  unavailable: 'Google did not confirm it. Send it again: it cannot be posted twice.',
};

const concernLabels: Record<Concern['kind'], string> = {
  name: 'The reviewer’s name',
  phone: 'A phone number that is not yours',
  email: 'An email address',
  patient: 'Confirms a patient, visit or treatment',
};

/** A line for each kind, quoting what was found. */
export const describeConcerns = (concerns: Concern[]) =>
  [...new Set(concerns.map(({ kind }) => kind))].map((kind) => {
    const quotes = new Set(
      concerns.filter((one) => one.kind === kind).map(({ text }) => `“${text}”`),
    );
    return `${concernLabels[kind]}: ${[...quotes].slice(0, 4).join(', ')}`;
  });

export const authorOf = (review: Review) => review.author ?? 'Anonymous';
