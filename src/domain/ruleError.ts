import type { RuleErrorCode } from '@/types/ruleErrors';

export type RuleErrorParams = Record<string, string | number>;

/** A broken farm rule. `code` is also the translation key of its message. */
export class RuleError extends Error {
  constructor(
    readonly code: RuleErrorCode,
    readonly params: RuleErrorParams = {},
  ) {
    super(code);
    this.name = 'RuleError';
  }
}
