import type { AxiosAdapter } from 'axios';

export interface NetworkService {
  /** Calls `listener` with the current state, then on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LiveSocketOptions {
  accessToken: string;
  onOpen: () => void;
  onMessage: (message: string) => void;
  /** Called when the socket fails to open or is closed by the other side. */
  onClose: () => void;
}

export interface ServerConnection {
  baseUrl: string;
  /** Replaces the HTTP transport of axios. */
  adapter?: AxiosAdapter;
  /** Opens `GET /sync/live`, and returns the function that closes it. */
  openLiveSocket(options: LiveSocketOptions): () => void;
}
