// What staff may do to a line. Forms, bulk updates and imports all come through here.
import {
  deliveredStates,
  droppedStates,
  lineStateNames,
  statesOf,
  type GrowthProduct,
  type LineState,
} from '@local-seo/core/growth';

import { looseKey } from '../../platform/spreadsheet';
import {
  quote,
  readDay,
  readProvider,
  readRating,
  readText,
  readUrl,
  readYesNo,
  Refusal,
  type DayContext,
} from './cells';
import { columnsOf, editableValue, type EditableKey } from './columns';
import type { Line } from './schema';
import { sourceOf } from './shown-line';

export type Edits = Partial<Record<string, string>>;

export interface EditContext extends DayContext {
  product: GrowthProduct;
  now: Date;
}

function readState(text: string, product: GrowthProduct) {
  const states: readonly LineState[] = statesOf[product];
  const key = looseKey(text).replace('canceled', 'cancelled');
  return (
    states.find((state) => [state, lineStateNames[state]].some((name) => looseKey(name) === key)) ??
    new Refusal(`${quote(text)} is not one of ${states.map((s) => lineStateNames[s]).join(', ')}.`)
  );
}

function readCell(line: Line, key: EditableKey, text: string, context: EditContext) {
  if (key === 'state') return text ? readState(text, context.product) : line.state;
  if (key === 'attested') return readYesNo(text);
  if (key === 'title') return readText(text || line.title, 200);
  if (text === '') return null;
  if (key === 'url') return readUrl(text);
  if (key === 'rating') return readRating(text);
  if (key === 'provider') return readProvider(text, line.provider ? [line.provider] : []);
  if (key === 'deliveredOn' || key === 'ratedOn') {
    return readDay(text, { ...context, current: line[key] });
  }
  return readText(text, { draft: 100_000, note: 1000, anchor: 200 }[key]);
}

const unproven = {
  checkedAt: null,
  result: null,
  reason: null,
  findings: null,
  rel: null,
  misses: 0,
};
const setAside: LineState[] = [...droppedStates, 'needsYou'];
const byProof: LineState[] = [...deliveredStates, 'mismatch'];

/** Where a line stands while it has no proof. */
function openState(before: Line, line: Line, product: GrowthProduct): LineState {
  if (product === 'authority') return 'planned';
  if (product === 'citations')
    return line.url || line.state === 'submitted' ? 'submitted' : 'queued';
  if (line.revision > before.revision) return 'draft';
  if (before.state === 'cancelled') return line.draft ? 'draft' : 'briefed';
  return before.state === 'published' ? 'approved' : before.state;
}

/**
 * Staff set a line aside or take it up again; only proof, or their attestation, makes it live.
 * So the states in an older export cannot undo what was proven since.
 */
function nextState(before: Line, line: Line, product: GrowthProduct): LineState {
  if (setAside.includes(line.state)) return line.state;
  if (line.attestedAt) return product === 'content' ? 'published' : 'live';
  if (before.state === 'queued' && line.state === 'submitted') return line.state;
  const keepsProof = line.url && line.url === before.url && !before.attestedAt;
  const isProven = [...byProof, 'lost'].includes(before.state) || before.misses > 0;
  return keepsProof && isProven && !setAside.includes(before.state)
    ? before.state
    : openState(before, line, product);
}

function problemOf(
  before: Line,
  asked: Line,
  { product }: EditContext,
): [string, string] | undefined {
  const { state, url, note } = asked;
  const isNewState = state !== before.state;
  const isApproved = before.state === 'approved' || before.state === 'published';
  const isNewDraft = asked.draft !== before.draft;
  const isOldNote = isNewState && setAside.includes(before.state) && note === before.note;
  if (setAside.includes(state) && (!note || isOldNote))
    return ['note', 'Tell the customer why, in a note.'];
  if (state === 'needsYou' && isNewState && before.reply && note === before.note) {
    return ['state', 'The customer has answered. To ask again, write a new note.'];
  }
  if (asked.rating !== null && !asked.provider) return ['provider', 'Name the rating’s provider.'];
  if (isNewDraft && (before.url || !asked.draft)) {
    return ['draft', before.url ? 'It is delivered. Remove its URL first.' : 'Enter the draft.'];
  }
  if (product === 'content' && url && url !== before.url && (!isApproved || isNewDraft)) {
    return ['url', 'The customer has not approved the draft yet.'];
  }
  // An aggregator has no public page, so a listing can be attested without one.
  const needsUrl = asked.attestedAt
    ? product !== 'citations'
    : isNewState && byProof.includes(state);
  if (needsUrl && !url) return ['url', 'Give the URL where it can be seen.'];
  return undefined;
}

/** The line after the edits, or a message for each column that is refused. */
export function editLine(before: Line, edits: Edits, context: EditContext) {
  const { product, now, today } = context;
  const errors: Record<string, string> = {};
  const asked: Line = { ...before };
  for (const column of columnsOf[product]) {
    const key = column.key as EditableKey;
    const text = edits[key]?.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
    if (!column.editable || text === undefined || text === editableValue(before, key)) continue;
    const value = readCell(before, key, text, context);
    if (value instanceof Refusal) errors[key] = value.message;
    else if (key === 'attested') asked.attestedAt = value ? (before.attestedAt ?? now) : null;
    else Object.assign(asked, { [key]: value });
  }
  const problem = Object.keys(errors).length === 0 && problemOf(before, asked, context);
  if (problem) errors[problem[0]] = problem[1];
  if (Object.keys(errors).length > 0) return { errors };

  const line = { ...asked };
  const isNewUrl = line.url !== before.url;
  if (isNewUrl) Object.assign(line, unproven);
  // An attestation is of one page.
  if (isNewUrl && line.attestedAt === before.attestedAt) line.attestedAt = null;
  if (isNewUrl && before.url) {
    // What was said of the page that is replaced goes with it, unless this edit says it anew.
    const isElsewhere = sourceOf(line) !== sourceOf(before);
    if (line.deliveredOn === before.deliveredOn) line.deliveredOn = null;
    if (product === 'authority' && line.title === before.title) line.title = '';
    if (isElsewhere && line.rating === before.rating) line.rating = null;
  }
  if (line.draft !== before.draft) line.revision++;
  if (line.rating !== before.rating && line.ratedOn === before.ratedOn) line.ratedOn = today;
  if (line.rating === null) line.ratedOn = null;
  else line.ratedOn ??= today;

  line.state = nextState(before, line, product);
  if (line.state === 'needsYou' && before.state !== 'needsYou') line.reply = null;
  if (setAside.includes(line.state)) line.attestedAt = null;
  if (line.attestedAt && line.attestedAt !== before.attestedAt) {
    line.misses = 0;
    line.deliveredOn ??= today;
  }
  const isWatched = line.url && !setAside.includes(line.state);
  const needsCheck = isNewUrl || !before.dueAt || (before.attestedAt && !line.attestedAt);
  line.dueAt = isWatched ? (needsCheck ? now : before.dueAt) : null;
  return { line };
}
