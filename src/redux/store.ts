import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../api/api';
import type { JsonSender } from '../api/baseApi';
import { cacheSlice } from './cacheSlice';
import { deviceSlice } from './deviceSlice';
import { draftsSlice } from './draftsSlice';
import { outboxReducer } from './outboxSlice';
import { sessionSlice } from './sessionSlice';

const reducer = combineSlices(api, sessionSlice, draftsSlice, cacheSlice, deviceSlice, {
  outbox: outboxReducer,
});

export type AppState = ReturnType<typeof reducer>;
export type StoreDispatch = ThunkDispatch<AppState, JsonSender, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: StoreDispatch };

export function createStore(jsonSender: JsonSender): AppStore {
  return configureStore({
    reducer,
    // Both checks traverse the whole state on every action, which stalls with a long outbox.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: jsonSender },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

/** Calls `listener` whenever the selected value changes. Returns the function that unsubscribes. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: AppState) => Value,
  listener: (value: Value) => void,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
