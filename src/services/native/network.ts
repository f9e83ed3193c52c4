import NetInfo from '@react-native-community/netinfo';

import type { NetworkService, ServerConnection } from '../network';

// The reachability check polls a third-party address, and the app talks only to its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkService = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

export function createServerConnection(baseUrl: string): ServerConnection {
  return {
    baseUrl,
    openLiveSocket({ accessToken, onOpen, onMessage, onClose }) {
      // The token travels as a subprotocol, which keeps it out of URLs and access logs.
      const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/live`, [
        'bearer',
        accessToken,
      ]);
      socket.onopen = onOpen;
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = onClose;
      return () => {
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
