/** How Google's moderation of a reply stands. */
export const replyStates = ['pending', 'posted', 'rejected'] as const;
export type ReplyState = (typeof replyStates)[number];

export const draftStates = ['draft', 'awaitingApproval', 'returned', 'sending', 'failed'] as const;
export type DraftState = (typeof draftStates)[number];

export const sendFailures = [
  'unseenReply',
  'reviewRemoved',
  'consent',
  'reconnect',
  'refused',
  'unavailable',
] as const;
export type SendFailure = (typeof sendFailures)[number];

/** What the inbox can be narrowed to. `unsent` is any draft; `mine` is assigned and unanswered. */
export const reviewStatuses = [
  'unreplied',
  'replied',
  'unsent',
  'awaitingApproval',
  'mine',
  'removed',
] as const;
export type ReviewStatus = (typeof reviewStatuses)[number];

export const tones = ['warm', 'professional', 'brief'] as const;
export type Tone = (typeof tones)[number];

export const defaultReplySettings = { tone: 'warm', signOff: '', requireApproval: false } as const;

export const MAX_REPLY_BYTES = 4096;
/** Well above a reply's limit, so that text is kept while it is being cut down. */
export const MAX_DRAFT_LENGTH = 20_000;

export const replyBytes = (text: string) => new TextEncoder().encode(text.trim()).length;

export const isWithinReplyLimit = (text: string) => replyBytes(text) <= MAX_REPLY_BYTES;

/** Fills a saved reply's `{location}` and `{phone}`. A missing phone stays for the writer to see. */
export const fillSavedReply = (text: string, business: { name: string; phone: string | null }) =>
  text.replace(/\{(location|phone)\}/gi, (blank, field: string) =>
    field.toLowerCase() === 'phone' ? (business.phone ?? blank) : business.name,
  );
