import { nameWords } from './names';
import * as phrases from './phrases';
import { findConcerns, isSafeSuggestion, withoutConcerns, type PrivacyContext } from './privacy';
import type { Tone } from './reply';
import { readTopics } from './topics';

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

function moodOf(rating: number | null): phrases.Mood {
  if (rating === null || rating === 3) return 'mixed';
  return rating > 3 ? 'pleased' : 'unhappy';
}

/** For each sentence of the reply, the wordings to choose from. */
function outline({ rating, text, translation, tone, business }: SuggestionRequest): string[][] {
  const mood = moodOf(rating);
  const { praised, faulted } = readTopics(translation ?? text ?? '');
  // The stars outrank our reading of the words: no apology for five, no cheer for one or two.
  const faults = rating === 5 ? [] : faulted;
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
