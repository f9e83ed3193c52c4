import type { IconName } from '@/components/common';
import { PRODUCT_APPEARANCE } from '@/features/inventory';
import type { Tone } from '@/theme/colors';
import type { RegisterType } from '@/types/features/registers';

export const REGISTER_APPEARANCE: Record<RegisterType, { icon: IconName; tone: Tone }> = {
  pesticide: PRODUCT_APPEARANCE.pesticide,
  fertilizer: PRODUCT_APPEARANCE.fertilizer,
  harvest: { icon: 'basket', tone: 'warning' },
  stock: PRODUCT_APPEARANCE.other,
};
