import type { Feature } from '@/components/extensions';

export const searchFeature: Feature = {};
