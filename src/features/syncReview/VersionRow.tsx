import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { toSnapshot } from '@/db/queries/recordVersions';
import type { RelatedRecords } from '@/db/queries/relatedRecords';
import type { RecordVersion } from '@/db/schema';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { RECORD_ICONS } from './recordIcons';
import { useRecordDescriber } from './useRecordDescriber';

interface VersionRowProps {
  version: RecordVersion;
  related: RelatedRecords;
}

/** Names the record, and the fields in which `version` differs from it. */
export function VersionRow({ version, related }: VersionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const navigation = useAppNavigation();
  const describer = useRecordDescriber(related);
  const other = toSnapshot(version);
  const current = related[version.recordId] ?? other;
  const labels = describer.compareVersions(current, other).differences.map(({ label }) => label);
  return (
    <ListRow
      icon={RECORD_ICONS[version.recordType]}
      tone={version.reviewed ? 'neutral' : 'warning'}
      title={describer.getTitle(current)}
      subtitle={joinParts(
        labels.join(', ') || t('syncReview.conflict.noDifference'),
        version.reviewed && formatInstant(version.version.updatedAt),
      )}
      onPress={() => navigation.push('Conflict', { versionId: version.id })}
    />
  );
}
