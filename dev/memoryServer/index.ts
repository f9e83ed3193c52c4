import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { AuthResponse, Credentials } from '@/api/auth';
import type { Clock } from '@/services/clock';
import type { LiveSocketOptions, ServerConnection } from '@/services/network';

import { MemoryFarm } from './farm';

export interface Reply {
  status: number;
  body?: unknown;
}

/** Stands between a phone and the server, to delay, drop, repeat or replace an exchange. */
export type Interceptor = (
  request: InternalAxiosRequestConfig,
  forward: () => Promise<Reply>,
) => Promise<Reply>;

interface MemoryAccount extends Credentials {
  accountId: string;
  farmId: string;
  farm: MemoryFarm;
}

export function createProblem(status: number, code: string): Reply {
  return { status, body: { title: code, status, code, detail: code } };
}

/** A sync server in memory. The contract suite holds it to the behaviour of the Go server. */
export class MemoryServer {
  private readonly accountsByEmail = new Map<string, MemoryAccount>();
  private readonly accountsByAccessToken = new Map<string, MemoryAccount>();
  private readonly accountsByRefreshToken = new Map<string, MemoryAccount>();
  private readonly sockets = new Map<LiveSocketOptions, MemoryAccount | undefined>();

  constructor(private readonly clock: Clock = { now: Date.now }) {}

  connect(intercept: Interceptor = (_request, forward) => forward()): ServerConnection {
    return {
      baseUrl: 'memory://server',
      openLiveSocket: (socket) => {
        this.sockets.set(socket, this.accountsByAccessToken.get(socket.accessToken));
        return () => this.sockets.delete(socket);
      },
      adapter: async (config) => {
        const { status, body } = await intercept(config, () => this.handleRequest(config));
        const data = config.responseType === 'arraybuffer' ? body : JSON.stringify(body);
        const response: AxiosResponse = { status, statusText: '', data, headers: {}, config };
        if (status >= 400)
          throw new AxiosError(`Status ${status}`, undefined, config, null, response);
        return response;
      },
    };
  }

  getFarm(email: string): MemoryFarm {
    const account = this.accountsByEmail.get(email);
    if (!account) throw new Error(`No account has the email ${email}`);
    return account.farm;
  }

  expireAccessTokens(): void {
    this.accountsByAccessToken.clear();
  }

  endSessions(): void {
    this.accountsByAccessToken.clear();
    this.accountsByRefreshToken.clear();
  }

  private issueTokens(status: number, account: MemoryAccount): Reply {
    const { accountId, farmId } = account;
    const body: AuthResponse = {
      accountId,
      farmId,
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
    };
    this.accountsByAccessToken.set(body.accessToken, account);
    this.accountsByRefreshToken.set(body.refreshToken, account);
    return { status, body };
  }

  private handleAuthRequest(
    url: string,
    { email, password, refreshToken }: Credentials & AuthResponse,
  ): Reply {
    const account =
      this.accountsByEmail.get(email) ?? this.accountsByRefreshToken.get(refreshToken);
    switch (url) {
      case '/auth/register': {
        if (account) return createProblem(409, 'email_taken');
        const created = {
          email,
          password,
          accountId: randomUUID(),
          farmId: randomUUID(),
          farm: new MemoryFarm(this.clock),
        };
        this.accountsByEmail.set(email, created);
        return this.issueTokens(201, created);
      }
      case '/auth/login':
        return account?.password === password
          ? this.issueTokens(200, account)
          : createProblem(401, 'invalid_credentials');
      case '/auth/refresh':
        return account ? this.issueTokens(200, account) : createProblem(401, 'unauthorized');
      case '/auth/logout':
        this.accountsByRefreshToken.delete(refreshToken);
        return { status: 204 };
      default:
        return createProblem(404, 'not_found');
    }
  }

  private async handleRequest({
    url = '',
    data,
    params,
    headers,
  }: InternalAxiosRequestConfig): Promise<Reply> {
    if (url.startsWith('/auth/')) return this.handleAuthRequest(url, JSON.parse(data));
    const account = this.accountsByAccessToken.get(
      String(headers.Authorization).replace('Bearer ', ''),
    );
    if (!account) return createProblem(401, 'unauthorized');
    const { farm } = account;

    if (url === '/sync/pull') return { status: 200, body: farm.pull(params ?? {}) };
    if (url === '/sync/push') {
      const body = farm.push(JSON.parse(data));
      this.sockets.forEach((socketAccount, socket) => {
        if (socketAccount === account && body.cursor !== body.previousCursor)
          socket.onMessage(JSON.stringify({ cursor: body.cursor }));
      });
      return { status: 200, body };
    }
    if (url === '/media') {
      const form = data as FormData;
      const remotePath = `/media/${String(form.get('id'))}`;
      farm.media.set(remotePath, await (form.get('file') as Blob).arrayBuffer());
      return { status: 200, body: { remotePath } };
    }
    return farm.media.has(url)
      ? { status: 200, body: farm.media.get(url) }
      : createProblem(404, 'not_found');
  }
}
