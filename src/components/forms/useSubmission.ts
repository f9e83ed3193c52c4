import { useRef, useState } from 'react';
import { useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RuleError } from '@/domain/ruleError';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useFeedback, type Confirmation } from '@/hooks/useFeedback';
import type { RuleErrorCode } from '@/types/ruleErrors';

import type { ValidatedForm } from './useValidatedForm';

export interface SubmissionOptions<Values extends FieldValues, Output, Result> {
  save: (output: Output) => Promise<Result>;
  /** Returns a question to ask before saving these values, if there is one. */
  getConfirmation?: (output: Output) => Confirmation | undefined;
  /** The field under which each broken rule is shown. Others are shown above the Save button. */
  errorFields?: Partial<Record<RuleErrorCode, FieldPath<Values>>>;
  /** Returns true for an error that the screen handles itself. */
  onError?: (error: unknown, output: Output) => boolean;
  /** Defaults to "Saved". Null shows no snackbar. */
  message?: string | ((result: Result) => string) | null;
  /** For a form that stays open. Any other saves only once, also on a double tap. */
  isRepeatable?: boolean;
  /** Defaults to going back. */
  onSaved?: (result: Result) => void;
}

export interface Submission {
  submit: () => Promise<void>;
  isSaving: boolean;
  isDirty: boolean;
  hasSaved: () => boolean;
  hasErrorIn: (...fieldNames: string[]) => boolean;
  /** A message for the form as a whole. */
  error: string | undefined;
}

/** Validates and saves a form. A failure is shown and leaves every field as it was typed. */
export function useSubmission<Values extends FieldValues, Output, Result>(
  form: ValidatedForm<Values, Output>,
  options: SubmissionOptions<Values, Output, Result>,
): Submission {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const handleError = useErrorHandler();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [saveError, setSaveError] = useState<string>();
  const phaseRef = useRef<'editing' | 'saving' | 'saved'>('editing');
  const {
    save,
    getConfirmation,
    errorFields,
    onError,
    message = t('common.saved'),
    onSaved,
  } = options;

  function showError(error: unknown): void {
    const field = error instanceof RuleError ? errorFields?.[error.code] : undefined;
    if (field) form.setError(field, { message: handleError(error) }, { shouldFocus: true });
    else setSaveError(handleError(error));
  }

  async function saveOutput(output: Output): Promise<void> {
    const confirmation = getConfirmation?.(output);
    if (confirmation && !(await feedback.requestConfirmation(confirmation))) return;
    try {
      const result = await save(output);
      if (!options.isRepeatable) phaseRef.current = 'saved';
      if (message) feedback.showSuccess(typeof message === 'string' ? message : message(result));
      if (onSaved) onSaved(result);
      else navigation.goBack();
    } catch (error) {
      if (!onError?.(error, output)) showError(error);
    }
  }

  async function submit(): Promise<void> {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    setSaveError(undefined);
    try {
      await form.handleSubmit(saveOutput)();
    } finally {
      if (phaseRef.current === 'saving') phaseRef.current = 'editing';
    }
  }

  return {
    submit,
    isSaving: isSubmitting,
    isDirty,
    hasSaved: () => phaseRef.current === 'saved',
    hasErrorIn: (...fieldNames) => fieldNames.some((name) => name in errors),
    error: saveError ?? (Object.keys(errors).length > 0 ? t('validation.checkFields') : undefined),
  };
}
