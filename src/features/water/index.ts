import type { Feature } from '@/components/extensions';

export const waterFeature: Feature = {};
