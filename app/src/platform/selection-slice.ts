import type { Selection } from '@local-seo/core/api/common';
import type { DayRange } from '@local-seo/core/days';
import type { Comparison } from '@local-seo/core/periods';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PeriodChoice = { days: number } | DayRange;

export interface SelectionState {
  selection: Selection;
  period: PeriodChoice;
  /** Null while Compare is off. */
  compare: Comparison | null;
  /** Ids of locations and groups, newest first. */
  recents: string[];
}

const MAX_RECENTS = 5;

const initialState: SelectionState = {
  selection: {},
  period: { days: 28 },
  compare: null,
  recents: [],
};

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    restored: (_, { payload }: PayloadAction<SelectionState | undefined>) =>
      payload ?? initialState,
    selected(state, { payload }: PayloadAction<Selection>) {
      state.selection = payload;
      const id = payload.location ?? payload.group;
      if (id) state.recents = [...new Set([id, ...state.recents])].slice(0, MAX_RECENTS);
    },
    periodChosen(state, { payload }: PayloadAction<PeriodChoice>) {
      state.period = payload;
    },
    compared(state, { payload }: PayloadAction<Comparison | null>) {
      state.compare = payload;
    },
  },
});
