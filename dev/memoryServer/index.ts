import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Clock } from '@/services/clock';
import type { LiveSocketOptions, ServerConnection } from '@/services/network';
import type { PushRequest } from '@/types/sync';

import { MemoryAccounts, type MemorySession } from './accounts';
import type { MemoryFarm } from './farm';
import { createProblem, type Reply } from './reply';

export { createProblem, type Reply };

/** Stands between a phone and the server, to delay, drop, repeat or replace an exchange. */
export type Interceptor = (
  request: InternalAxiosRequestConfig,
  forward: () => Promise<Reply>,
) => Promise<Reply>;

/** A sync server in memory. The contract suite holds it to the behaviour of the Go server. */
export class MemoryServer {
  private readonly accounts: MemoryAccounts;
  private readonly sockets = new Map<LiveSocketOptions, MemorySession | undefined>();

  constructor(clock: Clock = { now: Date.now }) {
    this.accounts = new MemoryAccounts(clock);
  }

  connect(intercept: Interceptor = (_request, forward) => forward()): ServerConnection {
    return {
      baseUrl: 'memory://server',
      openLiveSocket: (socket) => this.openSocket(socket),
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
    return this.accounts.getAccount(email).farm;
  }

  /** Returns the code that the Go server would have mailed. */
  findResetCode(email: string): string | undefined {
    return this.accounts.getAccount(email).reset?.code;
  }

  expireAccessTokens(): void {
    this.accounts.expireAccessTokens();
  }

  endSessions(): void {
    this.accounts.endSessions(() => true);
    this.closeSockets();
  }

  closeSockets(shouldClose: (session?: MemorySession) => boolean = () => true): void {
    for (const [socket, session] of this.sockets) {
      if (!shouldClose(session)) continue;
      this.sockets.delete(socket);
      socket.onClose();
    }
  }

  private openSocket(socket: LiveSocketOptions): () => void {
    const session = this.accounts.findSession(socket.accessToken);
    this.sockets.set(socket, session);
    // A WebSocket emits no event before its constructor returns.
    void Promise.resolve().then(() => {
      if (!session) this.closeSockets((socketSession) => !socketSession);
      else if (this.sockets.has(socket)) socket.onOpen();
    });
    return () => this.sockets.delete(socket);
  }

  private async handleRequest(request: InternalAxiosRequestConfig): Promise<Reply> {
    const reply = this.routePublicRequest(request) ?? (await this.routePrivateRequest(request));
    this.closeSockets((session) => Boolean(session?.isEnded));
    return reply;
  }

  private routePublicRequest({ url, data }: InternalAxiosRequestConfig): Reply | undefined {
    switch (url) {
      case '/auth/register':
        return this.accounts.registerAccount(JSON.parse(data));
      case '/auth/login':
        return this.accounts.startSession(JSON.parse(data));
      case '/auth/refresh':
        return this.accounts.refreshSession(JSON.parse(data).refreshToken);
      case '/auth/logout':
        return this.accounts.endSession(JSON.parse(data).refreshToken);
      case '/auth/password-reset':
        return this.accounts.requestPasswordReset(JSON.parse(data).email);
      case '/auth/password-reset/confirm':
        return this.accounts.confirmPasswordReset(JSON.parse(data));
      default:
        return undefined;
    }
  }

  private async routePrivateRequest(request: InternalAxiosRequestConfig): Promise<Reply> {
    const { url = '', data, params, headers } = request;
    const session = this.accounts.findSession(String(headers.Authorization).replace('Bearer ', ''));
    if (!session) return createProblem(401, 'unauthorized');
    const { farm } = session.account;

    switch (url) {
      case '/auth/password-change':
        return this.accounts.changePassword(session, JSON.parse(data));
      case '/account':
        return this.accounts.deleteAccount(session, JSON.parse(data));
      case '/sync/pull':
        return { status: 200, body: farm.pull(params ?? {}) };
      case '/sync/push':
        return this.pushRecords(farm, JSON.parse(data));
      case '/media': {
        const form = data as FormData;
        const remotePath = `/media/${String(form.get('id'))}`;
        farm.media.set(remotePath, await (form.get('file') as Blob).arrayBuffer());
        return { status: 200, body: { remotePath } };
      }
      default:
        return farm.media.has(url)
          ? { status: 200, body: farm.media.get(url) }
          : createProblem(404, 'not_found');
    }
  }

  private pushRecords(farm: MemoryFarm, request: PushRequest): Reply {
    const body = farm.push(request);
    for (const [socket, session] of this.sockets) {
      if (session?.account.farm === farm && body.cursor !== body.previousCursor)
        socket.onMessage(JSON.stringify({ cursor: body.cursor }));
    }
    return { status: 200, body };
  }
}
