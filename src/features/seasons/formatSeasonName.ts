import { parsePresetName } from '@/domain/seasons';
import type { Translate } from '@/i18n';

/** Translates the name of a preset season, and leaves a typed name as it is. */
export function formatSeasonName(t: Translate, name: string): string {
  const preset = parsePresetName(name);
  return preset ? t(`seasons.presets.${preset.key}`, { years: preset.years }) : name;
}
