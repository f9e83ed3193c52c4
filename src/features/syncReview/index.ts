import type { Feature } from '@/components/extensions';

export const syncReviewFeature: Feature = {};
