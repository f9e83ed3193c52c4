import type { Feature } from '@/components/extensions';

export const batchesFeature: Feature = {};
