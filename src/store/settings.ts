import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UnitSystem } from '@/domain/units';
import type { ThemePreference } from '@/services/device';
import type { Language } from '@/types/records';

/** Preferences of this phone. They do not sync. */
export interface Settings {
  /** Null until it is chosen on this phone or taken from the farm. */
  language: Language | null;
  theme: ThemePreference;
  unitSystem: UnitSystem;
}

const initialState: Settings = { language: null, theme: 'system', unitSystem: 'metric' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
