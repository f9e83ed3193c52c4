import type { Feature } from '@/components/extensions';

export const tasksFeature: Feature = {};
