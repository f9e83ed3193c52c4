import type { Feature } from '@/components/extensions';

export const harvestsFeature: Feature = {};
