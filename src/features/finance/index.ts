import type { Feature } from '@/components/extensions';

export const financeFeature: Feature = {};
