/** @jsxImportSource hono/jsx */
import { z } from 'zod';

import { BASE, type Visit } from '../visit';

export const PAGE_SIZE = 100;

const pageSchema = z.coerce.number().int().min(1).max(100_000).catch(1);

export const offsetOf = ({ http }: Visit) =>
  (pageSchema.parse(http.req.query('page')) - 1) * PAGE_SIZE;

/** Links to the pages before and after, which keep the filters. */
export function Paging({ visit, path, total }: { visit: Visit; path: string; total: number }) {
  const offset = offsetOf(visit);
  if (total <= PAGE_SIZE && offset === 0) return null;
  const link = (step: number, label: string) => {
    const page = String(offset / PAGE_SIZE + 1 + step);
    const query = new URLSearchParams({ ...visit.http.req.query(), page });
    return (
      <a class="button" href={`${BASE}${path}?${query.toString()}`}>
        {label}
      </a>
    );
  };
  return (
    <p class="row">
      <span class="muted">
        {Math.min(offset + 1, total)} to {Math.min(offset + PAGE_SIZE, total)} of {total}
      </span>
      {offset > 0 && link(-1, 'Previous')}
      {offset + PAGE_SIZE < total && link(1, 'Next')}
    </p>
  );
}

/** A pattern for `ilike` that takes the text literally. */
export const containing = (text: string) => `%${text.trim().replace(/[\\%_]/g, '\\$&')}%`;
