import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from '../api/api';

export type Appearance = 'system' | 'light' | 'dark';

interface DeviceState {
  appearance: Appearance;
  isConnected: boolean;
}

const initialState: DeviceState = { appearance: 'system', isConnected: true };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appearanceChanged(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(api.internalActions.onOnline, (state) => ({ ...state, isConnected: true }))
      .addCase(api.internalActions.onOffline, (state) => ({ ...state, isConnected: false })),
});

export const { appearanceChanged } = deviceSlice.actions;
