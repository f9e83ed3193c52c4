import type { IconName } from '@/components/common';
import type { Tone } from '@/theme/colors';
import type { ExpenseCategory } from '@/types/records';

export const CATEGORY_APPEARANCE: Record<ExpenseCategory, { icon: IconName; tone: Tone }> = {
  seeds: { icon: 'seed', tone: 'primary' },
  inputs: { icon: 'sack', tone: 'warning' },
  labor: { icon: 'account-group', tone: 'accent' },
  transportation: { icon: 'truck', tone: 'info' },
  utilities: { icon: 'lightning-bolt', tone: 'warning' },
  infrastructure: { icon: 'hammer-wrench', tone: 'info' },
  other: { icon: 'receipt-text', tone: 'neutral' },
};
