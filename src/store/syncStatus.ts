import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncPhase } from '@/sync/scheduler';

export interface SyncStatus {
  isOnline: boolean;
  phase: SyncPhase;
  /** The records that the running sync has pulled so far. */
  pulledCount: number;
}

const initialState: SyncStatus = { isOnline: true, phase: 'idle', pulledCount: 0 };

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    updateSyncStatus(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateSyncStatus } = syncStatusSlice.actions;
