import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../services/DraftStore';
import { sessionEnded, sessionStarted } from './sessionSlice';

const initialState: Draft[] = [];

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsChanged: (_state, { payload }: PayloadAction<Draft[]>) => payload,
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.drafts)
      .addCase(sessionEnded, () => initialState),
});

export const { draftsChanged } = draftsSlice.actions;
