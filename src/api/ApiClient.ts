import { create as createAxios, type AxiosInstance } from 'axios';
import type { FileTransfer, HttpResponse, TransferRequest } from '../services/adapters';
import { classifyResponse, type ApiResult } from './classifyResponse';
import { NETWORK_FAILURE } from './failures';
import { runWithTimeout } from './runWithTimeout';

export interface JsonRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

export interface FileRequest {
  url: string;
  onProgress: TransferRequest['onProgress'];
  /** Lets the caller cancel the transfer. */
  controller?: AbortController;
}

export function buildAuthorizationHeaders(sessionToken?: string): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

function awaitResult(response: Promise<HttpResponse>): Promise<ApiResult> {
  return response.then(classifyResponse, () => ({ error: NETWORK_FAILURE }));
}

/** Sends single requests with the timeout. `SessionClient` adds a user's tokens. */
export class ApiClient {
  private readonly axios: AxiosInstance;

  constructor(
    baseUrl: string,
    private readonly fileTransfer: FileTransfer,
  ) {
    this.axios = createAxios({ baseURL: baseUrl, responseType: 'text', validateStatus: null });
  }

  resolveUrl(url: string, params?: object): string {
    return this.axios.getUri({ url, params });
  }

  sendJson({ body, ...request }: JsonRequest, sessionToken?: string): Promise<ApiResult> {
    const headers = buildAuthorizationHeaders(sessionToken);
    return awaitResult(
      runWithTimeout(async (signal) => {
        const response = await this.axios.request({ ...request, data: body, headers, signal });
        return { status: response.status, body: response.data };
      }),
    );
  }

  uploadJpeg(fileUri: string, request: FileRequest, sessionToken: string): Promise<ApiResult> {
    const headers = { ...buildAuthorizationHeaders(sessionToken), 'Content-Type': 'image/jpeg' };
    return awaitResult(
      this.runTransfer(request, headers, (transfer) =>
        this.fileTransfer.uploadFile(fileUri, transfer),
      ),
    );
  }

  /** Returns the URI of the downloaded file. */
  downloadFile(fileName: string, request: FileRequest, sessionToken: string): Promise<string> {
    return this.runTransfer(request, buildAuthorizationHeaders(sessionToken), (transfer) =>
      this.fileTransfer.downloadFile(fileName, transfer),
    );
  }

  // A slow transfer is healthy, so the timeout counts from the last progress event.
  private runTransfer<Result>(
    { url, onProgress, controller }: FileRequest,
    headers: Record<string, string>,
    startTransfer: (transfer: TransferRequest) => Promise<Result>,
  ): Promise<Result> {
    return runWithTimeout(
      (signal, resetTimeout) =>
        startTransfer({
          url: this.resolveUrl(url),
          headers,
          signal,
          onProgress(transferredBytes, totalBytes) {
            resetTimeout();
            onProgress(transferredBytes, totalBytes);
          },
        }),
      controller,
    );
  }
}
