import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  DetailList,
  IconCircle,
  QueryScreen,
  Screen,
  ScreenContent,
  ScreenFooter,
  Section,
  Text,
} from '@/components/common';
import { keepCurrentVersion, restoreVersion } from '@/db/commands/recordVersions';
import { getVersionDetail, toSnapshot, type VersionDetail } from '@/db/queries/recordVersions';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { joinParts } from '@/i18n/formatters';

import { DifferenceTable } from './DifferenceTable';
import { RECORD_ICONS } from './recordIcons';
import { useRecordDescriber } from './useRecordDescriber';
import { VersionRow } from './VersionRow';

function Conflict({ version, current, otherVersions, related }: VersionDetail): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runCommand = useCommand();
  const describer = useRecordDescriber(related);
  const { recordType: type, reviewed: isReviewed } = version;
  const snapshot = { type, fields: current };
  const { differences, matches } = describer.compareVersions(snapshot, toSnapshot(version));

  function resolveConflict(command: typeof restoreVersion, message: string): void {
    void runCommand((transaction) => command(transaction, version.id), {
      message,
      isUndoable: true,
      onSuccess: () => navigation.goBack(),
    });
  }

  return (
    <Screen title={t('syncReview.conflict.title')}>
      <ScreenContent>
        <View className="flex-row items-center gap-3">
          <IconCircle
            icon={RECORD_ICONS[type]}
            tone={isReviewed ? 'neutral' : 'warning'}
            size={56}
          />
          <View className="flex-1">
            <Text variant="figure">{describer.getTitle(snapshot)}</Text>
            <Text variant="caption" color="muted">
              {joinParts(
                t(`syncReview.types.${type}`),
                t(isReviewed ? 'syncReview.conflict.reviewed' : 'common.syncMarks.conflict'),
              )}
            </Text>
          </View>
        </View>
        {type === 'application' && !isReviewed && (
          <Banner tone="info" icon="timer-sand" title={t('syncReview.conflict.longerIntervals')} />
        )}
        <DifferenceTable
          differences={differences}
          savedAt={{ current: current.updatedAt, other: version.version.updatedAt }}
        />
        {matches.length > 0 && (
          <Section title={t('syncReview.conflict.matches')}>
            <DetailList
              details={matches.map(({ label, currentText }) => ({ label, value: currentText }))}
            />
          </Section>
        )}
        {otherVersions.length > 0 && (
          <Section title={t('syncReview.history.title')}>
            {otherVersions.map((other) => (
              <VersionRow key={other.id} version={other} related={related} />
            ))}
          </Section>
        )}
      </ScreenContent>
      {(!isReviewed || differences.length > 0) && (
        <ScreenFooter>
          {!isReviewed && (
            <Button
              icon="check"
              label={t('syncReview.conflict.keep')}
              onPress={() => resolveConflict(keepCurrentVersion, t('syncReview.conflict.kept'))}
            />
          )}
          <Button
            variant="secondary"
            icon="swap-horizontal"
            label={t('syncReview.conflict.restore')}
            onPress={() => resolveConflict(restoreVersion, t('syncReview.conflict.restored'))}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function ConflictScreen({ route }: ScreenProps<'Conflict'>): ReactNode {
  const { t } = useTranslation();
  const detailQuery = useDatabaseQuery(getVersionDetail, route.params.versionId);
  return (
    <QueryScreen title={t('syncReview.conflict.title')} query={detailQuery}>
      {(detail) => <Conflict {...detail} />}
    </QueryScreen>
  );
}
