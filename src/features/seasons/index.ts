import type { Feature } from '@/components/extensions';

export const seasonsFeature: Feature = {};
