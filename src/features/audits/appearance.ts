import type { IconName } from '@/components/common';
import type { Tone } from '@/theme/colors';
import type { AuditSection } from '@/types/features/audits';
import type { AuditAnswer, AuditStatus } from '@/types/records';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const ANSWER_APPEARANCE: Record<AuditAnswer, Appearance> = {
  yes: { icon: 'check', tone: 'primary' },
  no: { icon: 'close', tone: 'error' },
  na: { icon: 'minus', tone: 'neutral' },
};

export const STATUS_APPEARANCE: Record<AuditStatus, Appearance> = {
  draft: { icon: 'pencil', tone: 'warning' },
  final: { icon: 'lock', tone: 'primary' },
};

export const SECTION_ICONS: Record<AuditSection, IconName> = {
  site: 'greenhouse',
  seed: 'seed',
  media: 'shovel',
  water: 'water',
  fertilizer: 'sack',
  scouting: 'bug',
  spraying: 'spray',
  store: 'warehouse',
  harvest: 'basket',
  workers: 'account-group',
  waste: 'recycle',
  records: 'book-open-variant',
};
