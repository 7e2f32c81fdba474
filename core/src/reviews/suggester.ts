import { nameWords } from './names';
import * as phrases from './phrases';
import { findConcerns, isSafeSuggestion, withoutConcerns, type PrivacyContext } from './privacy';
import type { Tone } from './reply';
import { hasReservation, readTopics, speaksOfLoss, warnsOthersOff } from './topics';

export interface SuggestionRequest extends PrivacyContext {
  rating: number | null;
  text: string | null;
  translation: string | null;
  tone: Tone;
  /** Wordings already offered, then the location's recent replies: newest first. */
  avoid: string[];
}

export interface Suggestion {
  text: string;
  source: 'bundled' | 'model';
}

export interface ReplySuggester {
  /** Always gives a draft that passes `isSafeSuggestion`. */
  suggest: (request: SuggestionRequest) => Promise<Suggestion>;
}

/** The draft as it may be offered, with the sign-off if that is safe too; else null. */
export function finishSuggestion(body: string, context: PrivacyContext) {
  const signed = `${body}\n\n${context.signOff}`.trim();
  return [signed, body].find((text) => isSafeSuggestion(text, context)) ?? null;
}

export const repeats = (body: string, { avoid, signOff }: SuggestionRequest) =>
  avoid.some((earlier) => earlier === body || earlier === `${body}\n\n${signOff}`);

/** Where the words plainly go against the stars, neither cheer nor an apology is safe. */
function moodOf(rating: number | null, words: string): phrases.Mood {
  if (rating === null || rating === 3) return 'mixed';
  const { praised, faulted } = readTopics(words);
  if (rating > 3) return praised.length === 0 && warnsOthersOff(words) ? 'mixed' : 'pleased';
  const isAllPraise = praised.length > 1 && faulted.length === 0 && !hasReservation(words);
  return isAllPraise ? 'mixed' : 'unhappy';
}

/** For each sentence of the reply, the wordings to choose from. */
function outline({ rating, text, translation, tone, business }: SuggestionRequest): string[][] {
  const words = translation ?? text ?? '';
  const mood = moodOf(rating, words);
  if (mood === 'pleased' && speaksOfLoss(words)) return phrases.condolences;
  const { praised, faulted } = readTopics(words);
  // In a good review, "filthy" or "broken" is usually what the business was called in to mend.
  const faults = mood !== 'pleased' || (rating === 4 && hasReservation(words)) ? faulted : [];
  const praise = mood === 'unhappy' ? [] : praised.slice(0, faults.length > 0 ? 1 : 2);
  const points = [
    ...praise.map((topic) => [topic, 'praised'] as const),
    ...faults.map((topic) => [topic, 'faulted'] as const),
  ].slice(0, 2);
  const kept =
    tone === 'brief' || business.isHealth
      ? points.slice(faults.length > 0 ? -1 : 0).slice(0, 1)
      : points;

  const contact = business.phone ? `call us at ${business.phone}` : 'get in touch';
  const invitations = business.isHealth ? phrases.healthInvitations : phrases.invitations;
  const farewells = business.isHealth ? phrases.healthFarewells : phrases.farewells[tone];
  return [
    phrases.openings[mood][tone],
    ...kept.map(([topic, how]) => phrases.topicLines[topic][business.isHealth ? 'general' : how]),
    mood === 'pleased'
      ? farewells
      : invitations.map((line) => line.replace('{contact}', () => contact)),
  ];
}

/** From 0 to 1, the same for the same text. */
function scatter(text: string) {
  let hash = 0;
  for (let at = 0; at < text.length; at++)
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x5bd1e995) ^ (hash >>> 15);
  return (hash >>> 0) / 2 ** 32;
}

/** Works offline, in English. It prefers the sentences that were used longest ago, or never. */
export function bundledSuggestion(request: SuggestionRequest): string {
  const { author, avoid } = request;
  const isUsable = (line: string) =>
    nameWords(line, author).length === 0 && isSafeSuggestion(line, request);
  function wear(line: string) {
    const age = avoid.findIndex((earlier) => earlier.includes(line));
    return (age < 0 ? 0 : 1 + avoid.length - age) + scatter(`${author}${request.text}${line}`);
  }

  let drafts = [{ body: '', wear: 0 }];
  for (const choices of outline(request)) {
    const lines = choices.filter(isUsable).map((line) => ({ line, wear: wear(line) }));
    if (lines.length === 0) continue;
    drafts = drafts.flatMap((draft) =>
      lines.map(({ line, wear }) => ({
        body: `${draft.body} ${line}`.trim(),
        wear: draft.wear + wear,
      })),
    );
  }
  const bodies = drafts.sort((a, b) => a.wear - b.wear).map(({ body }) => body);
  const fresh = bodies.filter((body) => !repeats(body, request));
  for (const body of [...fresh, ...bodies, ...phrases.lastResorts.filter(isUsable)]) {
    const finished = body && finishSuggestion(body, request);
    if (finished) return finished;
  }
  return phrases.lastResorts[0]!;
}

export const bundledSuggester: ReplySuggester = {
  suggest: async (request) => ({ text: bundledSuggestion(request), source: 'bundled' }),
};

/** What the privacy guard offers: the writer's own words if enough remain, else a suggestion. */
export function neutralWording(text: string, request: SuggestionRequest) {
  const rest = withoutConcerns(text, request);
  const isEnough =
    rest.length >= text.trim().length / 2 && findConcerns(rest, request).length === 0;
  return isEnough ? rest : bundledSuggestion(request);
}
