import type { Feature } from '@/components/extensions';

export const calendarFeature: Feature = {};
