import { CanceledError, AxiosError } from 'axios';

import type { SeededRandom } from './random';
import { createProblem, type Reply } from '../memoryServer';

type Forward = () => Promise<Reply>;

const FAULTS = [
  'lostRequest',
  'lostReply',
  'lateRequest',
  'lateReply',
  'repeatedRequest',
  'serverError',
] as const;

/** Disturbs half of the requests. */
export class FaultyNetwork {
  private readonly lateRequests: Forward[] = [];

  constructor(private readonly random: SeededRandom) {}

  /** `runWhileWaiting` runs between the server's commit and the arrival of a late reply. */
  async sendRequest(forward: Forward, runWhileWaiting: () => Promise<void>): Promise<Reply> {
    if (this.random.pickInteger(2) === 0) return forward();
    switch (this.random.pickItem(FAULTS)) {
      case 'lostRequest':
        throw new AxiosError('The request was lost');
      case 'lostReply':
        await forward();
        throw new AxiosError('The reply was lost');
      case 'lateRequest':
        this.lateRequests.push(forward);
        throw new CanceledError('The request timed out');
      case 'lateReply': {
        const reply = await forward();
        await runWhileWaiting();
        return reply;
      }
      case 'repeatedRequest':
        this.lateRequests.push(forward);
        return forward();
      case 'serverError':
        return createProblem(503, 'unavailable');
    }
  }

  /** Delivers one request whose sender no longer waits for the reply, if there is one. */
  async deliverLateRequest(): Promise<void> {
    const [forward] = this.lateRequests.splice(
      this.random.pickInteger(this.lateRequests.length),
      1,
    );
    await forward?.();
  }

  async deliverAllLateRequests(): Promise<void> {
    while (this.lateRequests.length > 0) await this.deliverLateRequest();
  }
}
