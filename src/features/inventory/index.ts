import type { Feature } from '@/components/extensions';

export const inventoryFeature: Feature = {};
