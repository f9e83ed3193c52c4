import type { Feature } from '@/components/extensions';

export const workerModeFeature: Feature = {};
