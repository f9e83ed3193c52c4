import type { Feature } from '@/components/extensions';

export { useCarePlanOffer } from './useCarePlanOffer';

export const tasksFeature: Feature = {};
