import { createContext, useContext } from 'react';

import { lightColors, type Colors } from '@/theme/colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const ThemeContext = createContext<Theme>({ colors: lightColors, isDark: false });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
