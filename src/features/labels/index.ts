import type { Feature } from '@/components/extensions';

export const labelsFeature: Feature = {};
