export interface CrashReporter {
  reportError(error: unknown): void;
  setAccountId(accountId: string | null): void;
}
