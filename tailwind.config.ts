import type { Config } from 'tailwindcss';

import { lightColors } from './src/theme/colors';

/** Each colour token is a CSS variable that `ThemeScope` sets. */
const colors = Object.fromEntries(Object.keys(lightColors).map((name) => [name, `var(--${name})`]));

export default {
  content: [`${__dirname}/src/**/*.tsx`],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no type declarations.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' } },
} satisfies Config;
