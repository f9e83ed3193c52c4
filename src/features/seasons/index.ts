import type { Feature } from '@/components/extensions';

export { formatSeasonName } from './formatSeasonName';

export const seasonsFeature: Feature = {};
