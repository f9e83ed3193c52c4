import type { Feature } from '@/components/extensions';

export const traceabilityFeature: Feature = {};
