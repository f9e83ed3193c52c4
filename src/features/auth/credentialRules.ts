import Joi from 'joi';

import { createFieldRule, FieldError, type FieldRule } from '@/components/forms';
import type { Translate } from '@/i18n';

const MIN_PASSWORD_CHARACTERS = 8;
const MAX_PASSWORD_BYTES = 72;
const RESET_CODE_PATTERN = /^\d{8}$/;

const emailSchema = Joi.string().email({ tlds: { allow: false } });

export function createEmailRule(t: Translate): FieldRule<string> {
  return createFieldRule((input: string) => {
    const email = input.trim().toLowerCase();
    if (emailSchema.validate(email).error) throw new FieldError(t('auth.invalidEmail'));
    return email;
  });
}

export function createResetCodeRule(t: Translate): FieldRule<string> {
  return createFieldRule((input: string) => {
    const code = input.replace(/\s/g, '');
    if (!RESET_CODE_PATTERN.test(code)) throw new FieldError(t('auth.reset.invalidCode'));
    return code;
  });
}

export function createPasswordRule(t: Translate): FieldRule<string> {
  return createFieldRule((password: string) => {
    if ([...password].length < MIN_PASSWORD_CHARACTERS)
      throw new FieldError(t('auth.shortPassword'));
    if (new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES)
      throw new FieldError(t('auth.longPassword'));
    return password;
  });
}
