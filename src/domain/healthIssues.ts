import type { HealthIssueType } from '@/types/records';

export const HEALTH_ISSUE_TYPES: readonly HealthIssueType[] = [
  'pest',
  'disease',
  'nutrient',
  'other',
];

/** In the order of their stored levels, 1 through 3. */
export const SEVERITY_NAMES = ['mild', 'moderate', 'severe'] as const;

export type SeverityName = (typeof SEVERITY_NAMES)[number];

export function toSeverityName(severity: number): SeverityName {
  return SEVERITY_NAMES[severity - 1] ?? 'severe';
}

export function toSeverityLevel(name: SeverityName): number {
  return SEVERITY_NAMES.indexOf(name) + 1;
}
