import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxRecord } from '../outbox/records';
import type { Draft } from '../services/DraftStore';
import type { CacheState } from './cacheSlice';

/** Why the app returned to Sign-in without the user asking. */
export interface SignOutNotice {
  reason: 'expired' | 'deactivated';
  displayName: string;
  unsentCount: number;
}

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** For the image component, which sends its own requests. */
  sessionToken?: string;
  notice?: SignOutNotice;
}

interface StoredUserData {
  sessionToken: string;
  cache: Partial<CacheState>;
  records: OutboxRecord[];
  unreadableCount: number;
  drafts: Draft[];
}

const initialState: SessionState = { status: 'restoring' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<StoredUserData>): SessionState => ({
      status: 'signedIn',
      sessionToken: payload.sessionToken,
    }),
    sessionTokenChanged(state, { payload }: PayloadAction<string>) {
      state.sessionToken = payload;
    },
    sessionEnded: (
      _state,
      { payload }: PayloadAction<SignOutNotice | undefined>,
    ): SessionState => ({
      status: 'signedOut',
      notice: payload,
    }),
  },
});

export const { sessionStarted, sessionTokenChanged, sessionEnded } = sessionSlice.actions;
