export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number }
  | { status: 'blank' | 'negative' | 'invalid' };

/** The zero digits of the Tamil, Sinhala and full-width scripts. */
const ZERO_CODE_POINTS = [0x0be6, 0x0de6, 0xff10];

const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;

/** The accepted spellings. Groups are thousands (1,250,000) or lakhs (12,50,000). */
const NUMBER_FORMATS = [
  { pattern: /^(\d+[.,]?\d*|[.,]\d+)$/, groupSeparator: '' },
  { pattern: /^[1-9](\d{0,2}(,\d{3})+|\d?(,\d{2})+,\d{3})(\.\d*)?$/, groupSeparator: ',' },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, groupSeparator: '.' },
  { pattern: /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/, groupSeparator: ' ' },
];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Reads a typed, non-negative number, and reports what it cannot read for certain. */
export function parseNumber(input: string): ParsedNumber {
  const text = input.trim().replace(/\s+/g, ' ').replace(/\D/g, toAsciiDigit);
  if (text === '') return { status: 'blank' };
  if (/^[-−] ?[\d.,]/.test(text)) return { status: 'negative' };
  if (AMBIGUOUS_COMMA.test(text)) {
    return {
      status: 'ambiguous',
      groupedValue: Number(text.replace(',', '')),
      decimalValue: Number(text.replace(',', '.')),
    };
  }
  const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(text));
  if (!format) return { status: 'invalid' };
  return {
    status: 'valid',
    value: Number(text.replaceAll(format.groupSeparator, '').replace(',', '.')),
  };
}

/** Returns `value × scale` rounded half up, free of binary error: 1.005 at scale 100 is 101. */
export function toScaledInteger(value: number, scale: number): number {
  return Math.round(Number((value * scale).toPrecision(15)));
}

/** Returns the shortest input text that is stored again as `storedValue`. */
export function toInputText(storedValue: number | null | undefined, scale = 1): string {
  if (storedValue === null || storedValue === undefined) return '';
  const exactValue = storedValue / scale;
  const candidates = [0, 1, 2, 3, 4].map((digitCount) => Number(exactValue.toFixed(digitCount)));
  return String(
    candidates.find((value) => toScaledInteger(value, scale) === storedValue) ?? exactValue,
  );
}

/** Returns `value × multiplier ÷ divisor` for non-negative integers, rounded once, half up. */
export function multiplyAndDivide(value: number, multiplier: number, divisor: number): number {
  const doubledProduct = BigInt(value) * BigInt(multiplier) * 2n;
  return Number((doubledProduct + BigInt(divisor)) / (BigInt(divisor) * 2n));
}
