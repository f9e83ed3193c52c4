import type { BadgeProps, IconName } from '@/components/common';
import type { HealthIssue } from '@/db/schema';
import { toSeverityName, type SeverityName } from '@/domain/healthIssues';
import type { Translate } from '@/i18n';
import type { Tone } from '@/theme/colors';
import type { HealthIssueType } from '@/types/records';

export const ISSUE_ICONS: Record<HealthIssueType, IconName> = {
  pest: 'bug',
  disease: 'virus',
  nutrient: 'flask',
  other: 'alert-circle',
};

const SEVERITY_TONES: Record<SeverityName, Tone> = {
  mild: 'info',
  moderate: 'warning',
  severe: 'error',
};

export function getIssueTitle(t: Translate, { name, type }: HealthIssue): string {
  return name ?? t(`healthIssues.types.${type}`);
}

export function getSeverityBadge(t: Translate, { severity }: HealthIssue): BadgeProps {
  const name = toSeverityName(severity);
  return { label: t(`healthIssues.severities.${name}`), tone: SEVERITY_TONES[name] };
}
