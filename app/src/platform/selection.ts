import type { Selection } from '@local-seo/core/api/common';
import type { Comparison } from '@local-seo/core/periods';

import { selectionSlice, type PeriodChoice } from './selection-slice';
import { store, useAppState } from './store';

const { selected, periodChosen, compared } = selectionSlice.actions;

export const select = (selection: Selection) => void store.dispatch(selected(selection));
export const choosePeriod = (period: PeriodChoice) => void store.dispatch(periodChosen(period));
export const setCompare = (compare: Comparison | null) => void store.dispatch(compared(compare));

/** `{ location }`, `{ group }`, or `{}` for All: ready to spread into a request. */
export const useSelection = () => useAppState((state) => state.selection.selection);
export const usePeriod = () => useAppState((state) => state.selection.period);
export const useCompare = () => useAppState((state) => state.selection.compare);
export const useRecents = () => useAppState((state) => state.selection.recents);

/** Selection, period and comparison, as `periodQuerySchema` takes them. */
export const usePeriodQuery = () => ({
  ...useSelection(),
  ...usePeriod(),
  compare: useCompare() ?? 'previous',
});
