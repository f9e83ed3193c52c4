import type { Feature } from '@/components/extensions';

export const applicationsFeature: Feature = {};
