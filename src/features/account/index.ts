import type { Feature } from '@/components/extensions';

export const accountFeature: Feature = {};
