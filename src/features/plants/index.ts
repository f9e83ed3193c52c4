import type { Feature } from '@/components/extensions';

export { HealthSheet } from './HealthSheet';
export { usePlantAction } from './usePlantAction';

export const plantsFeature: Feature = {};
