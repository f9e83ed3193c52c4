import type { PullResponse, PushRequest, PushResponse } from '@/types/sync';

import type { ApiClient } from './client';

export interface SyncTransport {
  push(request: PushRequest): Promise<PushResponse>;
  pull(params: { since?: string; limit: number }): Promise<PullResponse>;
}

export function createSyncTransport(client: ApiClient): SyncTransport {
  return {
    push: (data) => client.request({ method: 'POST', url: '/sync/push', data }),
    pull: (params) => client.request({ url: '/sync/pull', params }),
  };
}
