import type { Feature } from '@/components/extensions';

export const expensesFeature: Feature = {};
