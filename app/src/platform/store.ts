import type { Me } from '@local-seo/core/api/auth';
import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { selectionSlice } from './selection-slice';

interface SessionState {
  me: Me | null;
  /** False until the server or the device's memory has said who is signed in. */
  known: boolean;
}

const initialState: SessionState = { me: null, known: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    identified: (_, { payload }: PayloadAction<Me | null>) => ({ me: payload, known: true }),
  },
});

export const store = configureStore({
  reducer: { session: sessionSlice.reducer, selection: selectionSlice.reducer },
});

export const useAppState = useSelector.withTypes<ReturnType<typeof store.getState>>();
