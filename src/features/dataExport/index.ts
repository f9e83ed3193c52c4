import type { Feature } from '@/components/extensions';

export const dataExportFeature: Feature = {};
