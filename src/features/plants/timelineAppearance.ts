import type { ListRowProps } from '@/components/common';
import { HEALTH_APPEARANCE, STAGE_ICONS } from '@/components/records';
import type { ApplicationSummary } from '@/db/queries/applications';
import type { PlantIssue } from '@/db/queries/healthIssues';
import type { TimelineEntry } from '@/db/queries/plantTimeline';
import { toSeverityName } from '@/domain/healthIssues';
import type { GrowthReading } from '@/domain/measurements';
import type { StageEvent } from '@/domain/plantHistory';
import { getIssueTitle, ISSUE_ICONS } from '@/features/healthIssues';
import type { Translate } from '@/i18n';
import { joinParts } from '@/i18n/formatters';

type EntryAppearance = Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle'>;

function describeStageEvent(t: Translate, event: StageEvent): EntryAppearance {
  const icon = STAGE_ICONS[event.stage];
  if (event.change === 'planted')
    return {
      icon,
      title: t(event.stage === 'seed' ? 'plants.timeline.sown' : 'plants.timeline.transplanted'),
    };
  return {
    icon,
    tone: 'warning',
    title: t(`plants.timeline.${event.change}`, { stage: t(`common.stages.${event.stage}`) }),
    subtitle: t('plants.timeline.stageDuration', {
      stage: t(`common.stages.${event.previousStage}`),
      count: event.dayCount,
    }),
  };
}

function describeIssue(t: Translate, issue: PlantIssue): EntryAppearance {
  const isResolved = issue.resolvedOn !== null;
  return {
    icon: ISSUE_ICONS[issue.type],
    tone: isResolved ? 'neutral' : 'error',
    title: getIssueTitle(t, issue),
    subtitle: joinParts(
      issue.name !== null && t(`healthIssues.types.${issue.type}`),
      t(`healthIssues.severities.${toSeverityName(issue.severity)}`),
      issue.photoCount > 0 && t('plants.timeline.photoCount', { count: issue.photoCount }),
      isResolved && t('healthIssues.resolved'),
    ),
  };
}

function describeApplication(t: Translate, application: ApplicationSummary): EntryAppearance {
  const method = t(`common.methods.${application.method}`);
  return {
    icon: 'spray',
    tone: 'info',
    title: application.productName ?? method,
    subtitle: joinParts(method, t(`plants.timeline.targets.${application.targetType}`)),
  };
}

export function describeTimelineEntry(
  t: Translate,
  entry: TimelineEntry,
  formatReading: (reading: GrowthReading) => string,
): EntryAppearance {
  switch (entry.kind) {
    case 'stage':
      return describeStageEvent(t, entry);
    case 'issue':
      return describeIssue(t, entry.issue);
    case 'application':
      return describeApplication(t, entry.application);
    case 'health':
      return {
        ...HEALTH_APPEARANCE[entry.health],
        title: t('plants.timeline.marked', { health: t(`common.health.${entry.health}`) }),
        subtitle: t('plants.timeline.previousHealth', {
          health: t(`common.health.${entry.previousHealth}`),
        }),
      };
    case 'measurement':
      return {
        icon: 'ruler',
        title: t('plants.timeline.measured'),
        subtitle: formatReading(entry.measurement),
      };
    case 'photos':
      return {
        icon: 'camera',
        tone: 'accent',
        title: t('plants.timeline.photoCount', { count: entry.photoIds.length }),
      };
  }
}
