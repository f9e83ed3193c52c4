import type { Feature } from '@/components/extensions';

export const healthIssuesFeature: Feature = {};
