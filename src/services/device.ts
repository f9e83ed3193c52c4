export type ThemePreference = 'system' | 'light' | 'dark';

export interface DeviceService {
  appVersion: string;
  /** Returns the phone's preferred ISO 639 language codes, best first. */
  getLanguageCodes(): string[];
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): () => void;
  /** Makes system dialogs and the keyboard follow the app's theme. */
  applyTheme(preference: ThemePreference): void;
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  playConfirmationHaptic(): void;
}
