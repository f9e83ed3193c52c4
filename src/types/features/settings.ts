export type SettingsRoutes = {
  Settings: undefined;
  FarmForm: undefined;
};

export type SettingsErrorCode = never;
