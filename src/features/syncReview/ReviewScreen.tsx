import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryView,
  Screen,
  ScreenContent,
  Section,
  Skeleton,
  SummaryCard,
  TextButton,
} from '@/components/common';
import { listConflictGroups, type ConflictGroup } from '@/db/queries/recordVersions';
import { sumBy } from '@/domain/collections';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { MergeProblemCard } from './MergeProblemCard';
import { NothingToReview } from './NothingToReview';
import { useKeepAll } from './useKeepAll';
import { useMergeProblems } from './useMergeProblems';
import { VersionRow } from './VersionRow';

function ConflictSection({ group }: { group: ConflictGroup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { recordType, conflictCount, versions, related } = group;
  return (
    <Section title={t(`syncReview.types.${recordType}`)} action={useKeepAll(group)}>
      {versions.map((version) => (
        <VersionRow key={version.id} version={version} related={related} />
      ))}
      {conflictCount > versions.length && (
        <TextButton
          label={t('common.seeAll')}
          className="self-center"
          onPress={() => navigation.navigate('Conflicts', { recordType })}
        />
      )}
    </Section>
  );
}

function ReviewList({ groups }: { groups: ConflictGroup[] }): ReactNode {
  const { t } = useTranslation();
  const { problems, isPending } = useMergeProblems();
  const count = problems.length + sumBy(groups, (group) => group.conflictCount);
  if (isPending) return <Skeleton />;
  return (
    <ScreenContent>
      {count === 0 ? (
        <NothingToReview />
      ) : (
        <SummaryCard
          label={t('common.syncMarks.conflict')}
          value={t('syncReview.review.itemCount', { count })}
          caption={t('syncReview.review.explanation')}
        />
      )}
      {problems.map((problem, index) => (
        <MergeProblemCard key={index} problem={problem} />
      ))}
      {groups.map((group) => (
        <ConflictSection key={group.recordType} group={group} />
      ))}
    </ScreenContent>
  );
}

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const groupsQuery = useDatabaseQuery(listConflictGroups);
  return (
    <Screen
      title={t('syncReview.review.title')}
      actions={[
        {
          icon: 'history',
          label: t('syncReview.history.title'),
          onPress: () => navigation.navigate('ReviewHistory'),
        },
      ]}
    >
      <QueryView query={groupsQuery}>{(groups) => <ReviewList groups={groups} />}</QueryView>
    </Screen>
  );
}
