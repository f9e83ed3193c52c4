import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { refreshSession } from './auth';
import { ApiError, hasStatus } from './errors';
import type { Tokens, TokenStore } from './tokenStore';

interface ApiClientOptions {
  http: AxiosInstance;
  tokenStore: TokenStore;
  /** Called when the server refuses the refresh token. */
  onSessionExpired?: () => void;
}

/** Sends requests as one account, and refreshes its access token after a 401. */
export class ApiClient {
  private pendingRefresh: Promise<string> | null = null;

  constructor(private readonly options: ApiClientOptions) {}

  async request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const accessToken = await this.getAccessToken();
    try {
      return await this.sendRequest(config, accessToken);
    } catch (error) {
      const isTokenRefused = hasStatus(error, 401) && error.code !== 'invalid_credentials';
      if (!isTokenRefused) throw error;
    }
    this.pendingRefresh ??= this.replaceAccessToken(accessToken).finally(() => {
      this.pendingRefresh = null;
    });
    return this.sendRequest(config, await this.pendingRefresh);
  }

  async getAccessToken(): Promise<string> {
    return (await this.loadTokens()).accessToken;
  }

  private async sendRequest<Body>(config: AxiosRequestConfig, accessToken: string): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
    return (await this.options.http.request<Body>({ ...config, headers })).data;
  }

  private async replaceAccessToken(refusedToken: string): Promise<string> {
    const current = await this.loadTokens();
    if (current.accessToken !== refusedToken) return current.accessToken;
    try {
      const refreshed = await refreshSession(this.options.http, current.refreshToken);
      await this.options.tokenStore.save(refreshed);
      return refreshed.accessToken;
    } catch (error) {
      if (hasStatus(error, 401)) this.expireSession();
      // Any other failure says nothing about the original request, which must stay retryable.
      throw error instanceof ApiError ? new ApiError('network') : error;
    }
  }

  private async loadTokens(): Promise<Tokens> {
    return (await this.options.tokenStore.load()) ?? this.expireSession();
  }

  private expireSession(): never {
    this.options.onSessionExpired?.();
    throw new ApiError('session_expired', 401);
  }
}
