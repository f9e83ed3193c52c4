import type { Feature } from '@/components/extensions';

export const plantsFeature: Feature = {};
