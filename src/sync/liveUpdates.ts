import { getSyncState } from '@/db/queries/syncState';
import type { ServerConnection } from '@/services/network';

import { calculateBackoffMs } from './backoff';
import type { LocalFarm } from './localFarm';

interface LiveUpdatesOptions extends Pick<LocalFarm, 'client' | 'database'> {
  server: ServerConnection;
  requestSync: () => void;
  /** Resolves when no sync is running. */
  waitForSync: () => Promise<void>;
  onError: (error: unknown) => void;
}

/** Keeps the live socket open, and requests a sync when the server is ahead of this phone. */
export class LiveUpdates {
  private closeSocket: (() => void) | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private serverCursor: string | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly options: LiveUpdatesOptions) {}

  /** Opens a socket with the current access token, in place of any earlier one. */
  connect(): void {
    const { client, server } = this.options;
    client
      .getAccessToken()
      .then((accessToken) => {
        this.disconnect();
        if (this.isStopped) return;
        this.closeSocket = server.openLiveSocket({
          accessToken,
          onOpen: () => this.handleOpen(),
          onMessage: (message) => void this.handleMessage(message).catch(this.handleError),
          onClose: () => this.handleClose(),
        });
      })
      .catch(this.handleError);
  }

  stop(): void {
    this.isStopped = true;
    this.disconnect();
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.closeSocket?.();
  }

  private handleOpen(): void {
    this.failureCount = 0;
    // No message announces the commits made while the socket was closed.
    this.options.requestSync();
  }

  private async handleMessage(message: string): Promise<void> {
    const { cursor } = JSON.parse(message) as { cursor: string };
    this.serverCursor = cursor;
    // The message for this phone's own push can arrive before the reply that carries its cursor.
    await this.options.waitForSync();
    if (this.isStopped || cursor !== this.serverCursor) return;
    const state = await this.options.database.read(getSyncState);
    if (cursor !== state.cursor) this.options.requestSync();
  }

  private handleClose(): void {
    // A socket does not report a 401. A sync refreshes the token, or finds that the session ended.
    this.options.requestSync();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(
      () => this.connect(),
      calculateBackoffMs(this.failureCount, Math.random()),
    );
  }

  private readonly handleError = (error: unknown): void => {
    if (!this.isStopped) this.options.onError(error);
  };
}
