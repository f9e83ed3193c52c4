import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { RuleError } from '@/domain/ruleError';
import type { Translate } from '@/i18n';

import { useServices } from './useServices';

export function describeError(t: Translate, error: unknown): string {
  if (error instanceof RuleError) return t(error.code, error.params);
  if (error instanceof ApiError) {
    return t(
      error.status === 429 ? 'common.errors.tooManyAttempts' : 'common.errors.serverUnreachable',
    );
  }
  return t('common.errors.unexpected');
}

export function isUnexpectedError(error: unknown): boolean {
  return !(error instanceof RuleError || error instanceof ApiError);
}

/** Returns a function that reports an unexpected error, and returns the message to show for any. */
export function useErrorHandler(): (error: unknown) => string {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  return (error) => {
    if (isUnexpectedError(error)) crashReporter.reportError(error);
    return describeError(t, error);
  };
}
