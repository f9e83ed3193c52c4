import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import {
  deletePlantsInDeletedLocations,
  restoreTunnelStructure,
} from '@/db/commands/mergeProblems';
import type { DeletedLocation } from '@/db/queries/mergeProblems';
import { useCommand } from '@/hooks/useCommand';
import { useDeleteCommand } from '@/hooks/useDeleteCommand';
import { useRecord } from '@/hooks/useRecord';
import { formatTunnelName } from '@/i18n/formatters';

import { ProblemCard } from './ProblemCard';
import { RECORD_ICONS } from './recordIcons';

export function DeletedLocationCard({ tunnelId, plantCount: count }: DeletedLocation): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const deleteRecord = useDeleteCommand();
  const tunnel = useRecord('tunnel', tunnelId);
  const name = tunnel ? formatTunnelName(tunnel) : t('common.tunnel');
  const scope = tunnel?.deleted ? 'tunnel' : 'bags';
  return (
    <ProblemCard
      icon={RECORD_ICONS.tunnel}
      title={t(`syncReview.deletedLocation.${scope}.title`, { name })}
      message={t('syncReview.deletedLocation.message', { count })}
    >
      <Button
        variant="secondary"
        icon="restore"
        label={t(`syncReview.deletedLocation.${scope}.restore`)}
        onPress={() =>
          runCommand((transaction) => restoreTunnelStructure(transaction, tunnelId), {
            message: t('syncReview.deletedLocation.restored'),
          })
        }
      />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('syncReview.deletedLocation.deletePlants')}
        onPress={() =>
          deleteRecord({
            name: t('common.plantCount', { count }),
            command: (transaction) => deletePlantsInDeletedLocations(transaction, tunnelId),
          })
        }
      />
    </ProblemCard>
  );
}
