export type SettingsRoutes = {
  Settings: undefined;
  FarmForm: undefined;
};
