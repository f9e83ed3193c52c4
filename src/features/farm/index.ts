import type { Feature } from '@/components/extensions';

export const farmFeature: Feature = {};
