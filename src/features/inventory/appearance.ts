import type { IconName } from '@/components/common';
import type { StockAlert } from '@/domain/stock';
import type { Tone } from '@/theme/colors';
import type { ProductType } from '@/types/records';

export const PRODUCT_APPEARANCE: Record<ProductType, { icon: IconName; tone: Tone }> = {
  fertilizer: { icon: 'sack', tone: 'primary' },
  pesticide: { icon: 'spray', tone: 'error' },
  growthRegulator: { icon: 'flask', tone: 'accent' },
  other: { icon: 'package-variant-closed', tone: 'info' },
};

export const ALERT_TONES: Record<StockAlert, Tone> = {
  reorder: 'warning',
  expiring: 'warning',
  expired: 'error',
  recount: 'error',
};
