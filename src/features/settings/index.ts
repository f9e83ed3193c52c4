import type { Feature } from '@/components/extensions';

import { FarmFormScreen } from './FarmFormScreen';
import { SettingsScreen } from './SettingsScreen';

export { FarmFields, useFarmForm } from './FarmFields';

export const settingsFeature: Feature = {
  ownerScreens: { Settings: SettingsScreen, FarmForm: FarmFormScreen },
};
