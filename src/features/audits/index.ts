import type { Feature } from '@/components/extensions';

export const auditsFeature: Feature = {};
