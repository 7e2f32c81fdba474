import { invalidArgument } from './errors';

interface PageRequest {
  pageSize?: string | number;
  pageToken?: string;
}

/** As in all of Google's JSON, an empty list is left out. */
export const unlessEmpty = <T>(items: T[]) => (items.length > 0 ? items : undefined);

export function pageOf<T>(all: T[], request: PageRequest, sizes: { usual: number; most: number }) {
  const size = Math.min(Number(request.pageSize ?? 0) || sizes.usual, sizes.most);
  if (size < 0) throw invalidArgument('page_size', 'Must not be negative');
  const start = request.pageToken
    ? Number(/^from (\d+)$/.exec(Buffer.from(request.pageToken, 'base64url').toString())?.[1])
    : 0;
  if (Number.isNaN(start)) throw invalidArgument('page_token', 'Invalid page token');
  const end = start + size;
  return {
    items: all.slice(start, end),
    nextPageToken: end < all.length ? Buffer.from(`from ${end}`).toString('base64url') : undefined,
  };
}
