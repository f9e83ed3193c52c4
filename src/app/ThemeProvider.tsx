import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { ThemeScope } from '@/components/common/ThemeScope';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { ThemeContext, type Theme } from '@/hooks/useTheme';
import { darkColors, lightColors } from '@/theme/colors';

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: { ...base.colors, primary: colors.primary, inverseSurface: colors.button },
  };
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const preference = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  useEffect(() => device.applyTheme(preference), [device, preference]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <ThemeScope className="flex-1">
          <View className="flex-1 bg-background">{children}</View>
        </ThemeScope>
      </PaperProvider>
    </ThemeContext>
  );
}
