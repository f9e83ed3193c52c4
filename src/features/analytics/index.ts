import type { Feature } from '@/components/extensions';

export const analyticsFeature: Feature = {};
