import { isObject, parseJson } from '../domain/json';
import type { HttpResponse } from '../services/adapters';
import { isFailureCode, NETWORK_FAILURE, type ApiFailure } from './failures';

/** `data` is null for a 204 response. */
export type ApiResult =
  | { data: Record<string, unknown> | null; error?: undefined }
  | { error: ApiFailure; data?: undefined };

/** Captive portals and proxies also respond, so anything but this API's JSON is a network failure. */
export function classifyResponse({ status, body }: HttpResponse): ApiResult {
  if (status === 204) {
    return { data: null };
  }
  const json = parseJson(body);
  if (!isObject(json)) {
    return { error: NETWORK_FAILURE };
  }
  if (status === 200 || status === 201) {
    return { data: json };
  }
  if (!isFailureCode(json.code)) {
    return { error: NETWORK_FAILURE };
  }
  return { error: { code: json.code, details: Array.isArray(json.details) ? json.details : [] } };
}
