import type { FontName } from '@/services/fonts';

export const TEXT_VARIANTS = {
  display: { fontSize: 28, weight: '700Bold' },
  title: { fontSize: 24, weight: '700Bold' },
  figure: { fontSize: 20, weight: '700Bold' },
  heading: { fontSize: 18, weight: '600SemiBold' },
  strong: { fontSize: 15, weight: '600SemiBold' },
  body: { fontSize: 15, weight: '400Regular' },
  label: { fontSize: 13, weight: '600SemiBold' },
  caption: { fontSize: 13, weight: '400Regular' },
  smallLabel: { fontSize: 12, weight: '600SemiBold' },
  small: { fontSize: 12, weight: '400Regular' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface Typography {
  fontFamily: FontName;
  fontSize: number;
  lineHeight: number;
}

const SCRIPTS = [
  { pattern: /[\u0D80-\u0DFF]/, family: 'NotoSansSinhala', lineSpacing: 1.55 },
  { pattern: /[\u0B80-\u0BFF]/, family: 'NotoSansTamil', lineSpacing: 1.55 },
] as const;

const LATIN_SCRIPT = { family: 'Inter', lineSpacing: 1.35 } as const;

/** The font follows the script of `text`, not the app's language: names are kept as typed. */
export function getTypography(variant: TextVariant, text: string): Typography {
  const { fontSize, weight } = TEXT_VARIANTS[variant];
  const { family, lineSpacing } = SCRIPTS.find(({ pattern }) => pattern.test(text)) ?? LATIN_SCRIPT;
  return {
    fontFamily: `${family}_${weight}`,
    fontSize,
    lineHeight: Math.round(fontSize * lineSpacing),
  };
}
