import type { PullResponse, PushResponse } from '@/types/sync';

import type { ApiClient } from './client';

export interface SyncTransport {
  /** `recordsJson` is a JSON array of `PushedRecord`s. */
  push(deviceId: string, recordsJson: string): Promise<PushResponse>;
  pull(params: { since?: string; limit: number }): Promise<PullResponse>;
}

export function createSyncTransport(client: ApiClient): SyncTransport {
  return {
    push: (deviceId, recordsJson) =>
      client.request({
        method: 'POST',
        url: '/sync/push',
        data: `{"deviceId":${JSON.stringify(deviceId)},"records":${recordsJson}}`,
        headers: { 'Content-Type': 'application/json' },
        // The default transform would parse the whole body to validate it.
        transformRequest: [],
      }),
    pull: (params) => client.request({ url: '/sync/pull', params }),
  };
}
