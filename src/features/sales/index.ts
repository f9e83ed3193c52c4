import type { Feature } from '@/components/extensions';

export const salesFeature: Feature = {};
