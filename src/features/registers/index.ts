import type { Feature } from '@/components/extensions';

export const registersFeature: Feature = {};
