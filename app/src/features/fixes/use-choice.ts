import type { FixCandidate } from '@local-seo/core/api/fixes';
import { valueProblem } from '@local-seo/core/fixes';
import { useState } from 'react';

/** Which fixes are ticked, and their values. Kept by issue, so that a refetch loses no typing. */
export function useChoice(items: FixCandidate[], initialValue?: string) {
  const [edits, setEdits] = useState<Record<string, string>>({});
  const [ticks, setTicks] = useState<Record<string, boolean>>({});

  const valueOf = (item: FixCandidate) =>
    edits[item.issueId] ?? initialValue ?? item.proposed ?? '';
  const fixable = items.filter((item) => item.obstacle === null);
  // One with nothing proposed joins in as soon as it is given a value.
  const isChosen = (item: FixCandidate) => ticks[item.issueId] ?? valueOf(item) !== '';

  return {
    fixable,
    chosen: fixable.filter(isChosen),
    isEdited: Object.keys(edits).length > 0,
    valueOf,
    isChosen,
    problemOf: (item: FixCandidate) => valueProblem(item.kind, valueOf(item)) ?? undefined,
    edit: (item: FixCandidate, value: string) =>
      setEdits((all) => ({ ...all, [item.issueId]: value })),
    choose(some: FixCandidate[], isTicked: boolean) {
      const changed = Object.fromEntries(some.map((item) => [item.issueId, isTicked]));
      setTicks((all) => ({ ...all, ...changed }));
    },
  };
}
