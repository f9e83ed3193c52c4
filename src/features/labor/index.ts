import type { Feature } from '@/components/extensions';

export const laborFeature: Feature = {};
