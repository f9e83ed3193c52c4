import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Account {
  accountId: string;
  farmId: string;
  email: string;
}

export interface Session {
  account: Account | null;
  /** The server refused the refresh token. Local work goes on; sync waits for a new sign-in. */
  isExpired: boolean;
  needsOnboarding: boolean;
  isWorkerMode: boolean;
}

const initialState: Session = {
  account: null,
  isExpired: false,
  needsOnboarding: false,
  isWorkerMode: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signIn(state, { payload }: PayloadAction<{ account: Account; isNewAccount: boolean }>) {
      state.account = payload.account;
      state.needsOnboarding = payload.isNewAccount;
      state.isExpired = false;
    },
    signOut: () => initialState,
    expireSession(state) {
      state.isExpired = true;
    },
    finishOnboarding(state) {
      state.needsOnboarding = false;
    },
    setWorkerMode(state, { payload }: PayloadAction<boolean>) {
      state.isWorkerMode = payload;
    },
  },
});

export const { signIn, signOut, expireSession, finishOnboarding, setWorkerMode } =
  sessionSlice.actions;
