const COMPACT_STEPS = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

/** Prints ASCII digits with comma groups and a true minus sign, in every language. */
export function formatNumber(
  value: number,
  maxFractionDigits = 2,
  keepsTrailingZeros = false,
): string {
  const magnitude = Math.abs(value).toFixed(maxFractionDigits);
  const [whole = '', fraction = ''] = magnitude.split('.');
  const shownFraction = keepsTrailingZeros ? fraction : fraction.replace(/0+$/, '');
  const sign = value < 0 && Number(magnitude) > 0 ? '−' : '';
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, ',') + (shownFraction && `.${shownFraction}`);
}

/** Prints three significant digits, as in 4.36M and 500k. */
export function formatCompactNumber(value: number): string {
  const rounded = Number(value.toPrecision(3));
  const step = COMPACT_STEPS.find(({ divisor }) => Math.abs(rounded) >= divisor);
  return step ? formatNumber(rounded / step.divisor) + step.suffix : formatNumber(rounded);
}
