import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { JsonRequest } from './ApiClient';
import type { ApiResult } from './classifyResponse';
import type { ApiFailure } from './failures';

/** The store's thunk argument. */
export interface JsonSender {
  sendJson(request: JsonRequest): Promise<ApiResult>;
}

export interface RequestTime {
  requestedAtMs: number;
}

// RTK Query types the thunk argument as `unknown`; createStore guarantees its type.
const sendQuery: BaseQueryFn<JsonRequest, unknown, ApiFailure, object, RequestTime> = async (
  request,
  { extra },
) => {
  const meta = { requestedAtMs: Date.now() };
  return { ...(await (extra as JsonSender).sendJson(request)), meta };
};

export const baseApi = createApi({
  baseQuery: sendQuery,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
