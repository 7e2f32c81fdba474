/** A stop after a short capitalised word ("Dr.", "St.", "J.") or "e.g." ends no sentence. */
const sentenceEnd =
  /(?<=[.!?]["”’)]?)(?<!(?:^|[\s(])(?:\p{Lu}\p{Ll}{0,3}|(?:\p{L}\.)+\p{L}|vs|approx)\.) (?!\p{Ll})|(?<=[。！？])/u;

export const sentencesOf = (text: string) => text.split(sentenceEnd).filter(Boolean);

export const isWholeSentence = (text: string) => /[.!?。！？।؟]["”’)]?$/.test(text);

/** It holds a character that the page's stated encoding could not give, which must not be written back. */
export const isUnreadable = (text: string) => text.includes('\ufffd');
