import type { Feature } from '@/components/extensions';

export const safetyFeature: Feature = {};
