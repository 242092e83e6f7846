import type { ApiClient, FileRequest, JsonRequest } from './ApiClient';
import type { ApiResult } from './classifyResponse';
import { hasFailureCode, NETWORK_FAILURE, type ApiFailure } from './failures';
import type { LoginResult } from './generatedApi';

export type Tokens = Pick<LoginResult, 'sessionToken' | 'refreshToken'>;

export interface SessionClientListener {
  onTokensChanged(tokens: Tokens): void;
  /** The server rejected the refresh token, so no further request can succeed. */
  onRefreshRejected(failure: ApiFailure): void;
  onUserDeactivated(): void;
}

/** Sends requests as one user, and refreshes the session token once after a 401. */
export class SessionClient {
  private runningRefresh: Promise<ApiFailure | null> | null = null;
  private isClosed = false;

  constructor(
    private readonly apiClient: ApiClient,
    public tokens: Tokens,
    private readonly listener?: SessionClientListener,
  ) {}

  sendJson(request: JsonRequest): Promise<ApiResult> {
    return this.sendAuthorized((token) => this.apiClient.sendJson(request, token));
  }

  uploadJpeg(fileUri: string, request: FileRequest): Promise<ApiResult> {
    return this.sendAuthorized((token) => this.apiClient.uploadJpeg(fileUri, request, token));
  }

  /** A failed native download does not expose its status, so the token is refreshed beforehand. */
  async downloadFile(fileName: string, request: FileRequest): Promise<string> {
    const refreshFailure = await this.refreshSessionToken();
    if (refreshFailure) {
      throw refreshFailure;
    }
    return this.apiClient.downloadFile(fileName, request, this.tokens.sessionToken);
  }

  /** Discards the results of running requests, so that none reaches the next user's state. */
  close(): void {
    this.isClosed = true;
  }

  private async sendAuthorized(send: (token: string) => Promise<ApiResult>): Promise<ApiResult> {
    const usedToken = this.tokens.sessionToken;
    let result = await send(usedToken);
    if (result.error?.code === 'unauthenticated' && !this.isClosed) {
      const isAlreadyRefreshed = this.tokens.sessionToken !== usedToken;
      const refreshFailure = isAlreadyRefreshed ? null : await this.refreshSessionToken();
      result = refreshFailure ? { error: refreshFailure } : await send(this.tokens.sessionToken);
    }
    if (this.isClosed) {
      return { error: NETWORK_FAILURE };
    }
    if (result.error?.code === 'user_deactivated') {
      this.listener?.onUserDeactivated();
    }
    return result;
  }

  private refreshSessionToken(): Promise<ApiFailure | null> {
    this.runningRefresh ??= this.requestSessionToken().finally(() => {
      this.runningRefresh = null;
    });
    return this.runningRefresh;
  }

  private async requestSessionToken(): Promise<ApiFailure | null> {
    const { refreshToken } = this.tokens;
    const request = { method: 'POST', url: '/auth/refresh', body: { refreshToken } };
    const { data, error = NETWORK_FAILURE } = await this.apiClient.sendJson(request);
    if (this.isClosed) {
      return NETWORK_FAILURE;
    }
    if (typeof data?.sessionToken === 'string') {
      this.tokens = { refreshToken, sessionToken: data.sessionToken };
      this.listener?.onTokensChanged(this.tokens);
      return null;
    }
    if (hasFailureCode(error, 'unauthenticated', 'user_deactivated')) {
      this.listener?.onRefreshRejected(error);
    }
    return error;
  }
}
