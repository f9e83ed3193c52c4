import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';

import { createFieldRules, type FieldRuleMap, type FieldRules } from './fieldRules';

/** `Values` is what the controls hold; `Output` is what the rules make of it. */
export type ValidatedForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
>;

export function useValidatedForm<
  Values extends FieldValues,
  Output extends Record<keyof Values, unknown>,
>(
  defaultValues: Values,
  buildRules: (rules: FieldRules, values: Values) => FieldRuleMap<Output>,
): ValidatedForm<Values, Output> {
  const { t } = useTranslation();
  const today = useToday();
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values, context, options) {
      const schema = Joi.object(buildRules(createFieldRules(t, today), values));
      return (joiResolver(schema) as Resolver<Values, unknown, Output>)(values, context, options);
    },
  });
}
