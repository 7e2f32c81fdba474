import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Review } from './types';

export interface Grant {
  scopes: string[];
  /** Tokens issued before the latest revocation carry a lower number. */
  generation: number;
}

interface Remembered {
  /** By `sub`. */
  grants: Record<string, Grant>;
  /** By location, then review: what replaces the described review. `null` is a deleted one. */
  reviews: Record<string, Record<string, Review | null>>;
}

/** What users changed at Google. With a file, it outlives the process. */
export function openState(file?: string) {
  const remembered: Remembered =
    file && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : { grants: {}, reviews: {} };
  return {
    ...remembered,
    save() {
      if (!file) return;
      writeFileSync(`${file}.new`, JSON.stringify(remembered));
      renameSync(`${file}.new`, file);
    },
  };
}

export type State = ReturnType<typeof openState>;
