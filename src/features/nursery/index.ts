import type { Feature } from '@/components/extensions';

export const nurseryFeature: Feature = {};
