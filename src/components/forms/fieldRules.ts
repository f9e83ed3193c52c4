import Joi from 'joi';

import { parseNumber, toScaledInteger } from '@/domain/numbers';
import type { Translate } from '@/i18n';
import type { CalendarDate } from '@/types/records';

const MAX_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 2000;
const MAX_WHOLE_NUMBER = 1_000_000;
const MAX_DECIMAL_NUMBER = 999_999_999;

/** U+0000 and unpaired surrogates, which the server cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** A joi schema that turns a field's input into `Output`. */
export type FieldRule<Output> = Joi.AnySchema<Output>;
export type FieldRuleMap<Output> = { [Name in keyof Output]: FieldRule<Output[Name]> };

/** Thrown by a parser. Its message is shown under the field. */
export class FieldError extends Error {}

export interface NumberOptions {
  /** Allows decimals and stores `value × scale` as an integer: 100 turns rupees into cents. */
  scale?: number;
  /** Allows decimals and stores them as typed, for readings such as pH. */
  isDecimal?: boolean;
  /** Refuses 0. */
  isPositive?: boolean;
  /** In the unit that is typed. */
  max?: number;
}

/** An optional rule turns a blank field into `null`. */
export interface FieldRules {
  requiredText(): FieldRule<string>;
  optionalText(): FieldRule<string | null>;
  requiredNote(): FieldRule<string>;
  optionalNote(): FieldRule<string | null>;
  /** A whole number, unless `options` has `scale` or `isDecimal`. */
  requiredNumber(options?: NumberOptions): FieldRule<number>;
  optionalNumber(options?: NumberOptions): FieldRule<number | null>;
  /** A picker or a date that must be set. */
  requiredChoice<Value = string>(): FieldRule<Value>;
  /** A date that is today or earlier. */
  logDate(): FieldRule<CalendarDate>;
  /** A value that its control keeps valid. */
  anyValue<Value>(): FieldRule<Value>;
  listOf<Item>(itemRules: FieldRuleMap<Item>): FieldRule<Item[]>;
}

/** Builds a rule from a parser. `siblings` holds the other fields of the form or list item. */
export function createFieldRule<Input, Output, Siblings = unknown>(
  parse: (input: Input, siblings: Siblings) => Output,
): FieldRule<Output> {
  return Joi.any<Output>().custom((input: Input, helpers) => {
    try {
      return parse(input, (helpers.state.ancestors as [Siblings])[0]);
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      return helpers.message({ custom: '{#text}' }, { text: error.message });
    }
  });
}

function parseTextField(t: Translate, input: string, limit: number): string | null {
  const text = input.replace(UNSTORABLE_CHARACTERS, '').trim();
  if (text.length > limit) throw new FieldError(t('validation.tooLong', { limit }));
  return text || null;
}

/** Returns the stored value of a typed number, or `null` for a blank field. */
export function parseNumberField(
  t: Translate,
  input: string,
  options: NumberOptions = {},
): number | null {
  const { scale, isPositive, isDecimal = scale !== undefined } = options;
  const { max = isDecimal ? MAX_DECIMAL_NUMBER : MAX_WHOLE_NUMBER } = options;
  let parsed = parseNumber(input);
  // A whole number has no decimal comma, so "1,250" bags can only mean 1250.
  if (parsed.status === 'ambiguous' && !isDecimal)
    parsed = { status: 'valid', value: parsed.groupedValue };

  if (parsed.status === 'blank') return null;
  if (parsed.status !== 'valid') throw new FieldError(t(`validation.${parsed.status}`, parsed));
  if (!isDecimal && !Number.isInteger(parsed.value))
    throw new FieldError(t('validation.wholeNumber'));
  if (parsed.value > max) throw new FieldError(t('validation.tooLarge', { limit: max }));
  const storedValue = scale === undefined ? parsed.value : toScaledInteger(parsed.value, scale);
  if (isPositive && storedValue === 0) throw new FieldError(t('validation.positive'));
  return storedValue;
}

/** Returns the stored value of a field that is being typed, or `null` while it is not valid. */
export function readTypedNumber(
  t: Translate,
  input: string,
  options?: NumberOptions,
): number | null {
  try {
    return parseNumberField(t, input, options);
  } catch (error) {
    if (error instanceof FieldError) return null;
    throw error;
  }
}

export function createFieldRules(t: Translate, today: CalendarDate): FieldRules {
  function requireValue<Value>(
    value: Value | null,
    message: string = t('validation.required'),
  ): Value {
    if (value === null) throw new FieldError(message);
    return value;
  }

  return {
    requiredText: () =>
      createFieldRule((input: string) => requireValue(parseTextField(t, input, MAX_NAME_LENGTH))),
    optionalText: () =>
      createFieldRule((input: string) => parseTextField(t, input, MAX_NAME_LENGTH)),
    requiredNote: () =>
      createFieldRule((input: string) => requireValue(parseTextField(t, input, MAX_NOTE_LENGTH))),
    optionalNote: () =>
      createFieldRule((input: string) => parseTextField(t, input, MAX_NOTE_LENGTH)),
    requiredNumber: (options) =>
      createFieldRule((input: string) => requireValue(parseNumberField(t, input, options))),
    optionalNumber: (options) =>
      createFieldRule((input: string) => parseNumberField(t, input, options)),
    requiredChoice: <Value>() =>
      createFieldRule((input: Value | null) => requireValue(input, t('validation.choose'))),
    logDate: () =>
      createFieldRule((input: CalendarDate | null) => {
        const date = requireValue(input, t('validation.choose'));
        if (date > today) throw new FieldError(t('common.errors.futureDate'));
        return date;
      }),
    anyValue: () => Joi.any(),
    listOf: (itemRules) => Joi.array().items(Joi.object(itemRules)),
  };
}
