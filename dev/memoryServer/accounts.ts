import { randomInt, randomUUID } from 'node:crypto';

import type { AuthResponse, Credentials } from '@/api/auth';
import { MINUTE_MS } from '@/domain/dates';
import type { Clock } from '@/services/clock';

import { MemoryFarm } from './farm';
import { createProblem, type Reply } from './reply';

const RESET_CODE_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_RESET_ATTEMPTS = 5;

interface MemoryAccount extends Credentials {
  accountId: string;
  farmId: string;
  farm: MemoryFarm;
  reset?: { code: string; expiresAtMs: number; attemptCount: number };
}

/** One sign-in. All of its tokens stop working when it ends. */
export interface MemorySession {
  account: MemoryAccount;
  isEnded: boolean;
}

/** The accounts and sessions of the memory server. A method that returns a `Reply` is a route. */
export class MemoryAccounts {
  private readonly accountsByEmail = new Map<string, MemoryAccount>();
  private readonly sessionsByAccessToken = new Map<string, MemorySession>();
  private readonly sessionsByRefreshToken = new Map<string, MemorySession>();

  constructor(private readonly clock: Clock) {}

  getAccount(email: string): MemoryAccount {
    const account = this.accountsByEmail.get(email);
    if (!account) throw new Error(`No account has the email ${email}`);
    return account;
  }

  findSession(accessToken: string): MemorySession | undefined {
    const session = this.sessionsByAccessToken.get(accessToken);
    return session?.isEnded ? undefined : session;
  }

  expireAccessTokens(): void {
    this.sessionsByAccessToken.clear();
  }

  endSessions(shouldEnd: (session: MemorySession) => boolean): void {
    for (const session of this.sessionsByRefreshToken.values()) {
      if (shouldEnd(session)) session.isEnded = true;
    }
  }

  registerAccount({ email, password }: Credentials): Reply {
    if (this.accountsByEmail.has(email)) return createProblem(409, 'email_taken');
    const farm = new MemoryFarm(this.clock);
    const account = { email, password, farm, accountId: randomUUID(), farmId: randomUUID() };
    this.accountsByEmail.set(email, account);
    return this.issueTokens(201, { account, isEnded: false });
  }

  startSession({ email, password }: Credentials): Reply {
    const account = this.accountsByEmail.get(email);
    if (account?.password !== password) return createProblem(401, 'invalid_credentials');
    return this.issueTokens(200, { account, isEnded: false });
  }

  refreshSession(refreshToken: string): Reply {
    const session = this.sessionsByRefreshToken.get(refreshToken);
    if (!session || session.isEnded) return createProblem(401, 'unauthorized');
    return this.issueTokens(200, session);
  }

  endSession(refreshToken: string): Reply {
    this.endSessions((session) => session === this.sessionsByRefreshToken.get(refreshToken));
    return { status: 204 };
  }

  requestPasswordReset(email: string): Reply {
    const account = this.accountsByEmail.get(email);
    if (account) {
      account.reset = {
        code: String(randomInt(1e8)).padStart(8, '0'),
        expiresAtMs: this.clock.now() + RESET_CODE_LIFETIME_MS,
        attemptCount: 0,
      };
    }
    return { status: 202 };
  }

  confirmPasswordReset({ email, code, password }: Credentials & { code: string }): Reply {
    const account = this.accountsByEmail.get(email);
    if (!account?.reset) return createProblem(400, 'invalid_code');
    const { reset } = account;
    reset.attemptCount += 1;
    const isUsable =
      reset.attemptCount <= MAX_RESET_ATTEMPTS && this.clock.now() < reset.expiresAtMs;
    if (!isUsable || code !== reset.code) return createProblem(400, 'invalid_code');
    account.password = password;
    account.reset = undefined;
    this.endSessions((session) => session.account === account);
    return { status: 204 };
  }

  changePassword(
    caller: MemorySession,
    { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
  ): Reply {
    const { account } = caller;
    if (currentPassword !== account.password) return createProblem(401, 'invalid_credentials');
    account.password = newPassword;
    this.endSessions((session) => session.account === account && session !== caller);
    return { status: 204 };
  }

  deleteAccount({ account }: MemorySession, { email, password }: Credentials): Reply {
    if (email !== account.email || password !== account.password)
      return createProblem(401, 'invalid_credentials');
    this.accountsByEmail.delete(email);
    this.endSessions((session) => session.account === account);
    return { status: 204 };
  }

  private issueTokens(status: number, session: MemorySession): Reply {
    const { accountId, farmId } = session.account;
    const body: AuthResponse = {
      accountId,
      farmId,
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
    };
    this.sessionsByAccessToken.set(body.accessToken, session);
    this.sessionsByRefreshToken.set(body.refreshToken, session);
    return { status, body };
  }
}
