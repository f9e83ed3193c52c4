import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ErrorText, ListRow } from '@/components/common';
import { deleteRefusedPhoto } from '@/db/commands/syncErrors';
import type { RelatedRecords } from '@/db/queries/relatedRecords';
import type { SyncError } from '@/db/queries/syncErrors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDeleteCommand } from '@/hooks/useDeleteCommand';

import { findEditRoute } from './editRoutes';
import { RECORD_ICONS } from './recordIcons';
import { useRecordDescriber } from './useRecordDescriber';

const ERROR_CODES = ['invalid_record', 'too_large', 'unsupported_media', 'quota_exceeded'] as const;

interface SyncErrorCardProps {
  error: SyncError;
  related: RelatedRecords;
  onRetry: () => void;
}

export function SyncErrorCard({ error, related, onRetry }: SyncErrorCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteCommand();
  const { id, type, isUpload, errorCode } = error;
  const snapshot = related[id];
  const title = useRecordDescriber(related).getTitle(snapshot ?? { type, fields: {} });
  const editRoute = snapshot && findEditRoute(snapshot);
  const reason = ERROR_CODES.find((code) => code === errorCode) ?? 'other';

  return (
    <Card className="gap-2.5 px-3.5 pb-3.5 pt-2">
      <ListRow
        variant="plain"
        icon={RECORD_ICONS[type]}
        tone="error"
        title={title}
        subtitle={t(`syncReview.types.${type}`)}
      />
      <ErrorText message={t(`syncReview.reasons.${reason}`)} />
      <View className="flex-row flex-wrap gap-2">
        {editRoute && (
          <Button
            variant="secondary"
            icon="pencil-outline"
            className="grow"
            label={t('common.edit')}
            onPress={() => navigation.dispatch(StackActions.push(editRoute.name, editRoute.params))}
          />
        )}
        {isUpload && (
          <Button
            variant="secondary"
            icon="trash-can-outline"
            className="grow"
            label={t('common.delete')}
            onPress={() =>
              deleteRecord({
                name: t('syncReview.status.thisPhoto'),
                command: (transaction) => deleteRefusedPhoto(transaction, id),
              })
            }
          />
        )}
        <Button
          variant="secondary"
          icon="refresh"
          className="max-w-full grow"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </View>
    </Card>
  );
}
