import type { Feature } from '@/components/extensions';

export const remindersFeature: Feature = {};
