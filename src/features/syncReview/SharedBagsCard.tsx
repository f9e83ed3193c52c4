import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { resolveSharedBags, type BatchChoice } from '@/db/commands/mergeProblems';
import type { SharedBags } from '@/db/queries/mergeProblems';
import { useCommand } from '@/hooks/useCommand';
import { useRecord } from '@/hooks/useRecord';

import { ProblemCard } from './ProblemCard';
import { RECORD_ICONS } from './recordIcons';

function KeepBatchButton(choice: BatchChoice): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const name = useRecord('batch', choice.keptBatchId)?.name ?? t('common.batch');
  const removedName = useRecord('batch', choice.removedBatchId)?.name ?? t('common.batch');
  const label = t('syncReview.sharedBags.keep', { name });
  return (
    <Button
      variant="secondary"
      label={label}
      onPress={() =>
        runCommand((transaction) => resolveSharedBags(transaction, choice), {
          confirmation: {
            title: label,
            message: t('syncReview.sharedBags.consequence', { name: removedName }),
            confirmLabel: t('common.continue'),
            isDestructive: true,
          },
          message: t('common.saved'),
        })
      }
    />
  );
}

export function SharedBagsCard({ tunnelId, batchIds, bagCount }: SharedBags): ReactNode {
  const { t } = useTranslation();
  const code = useRecord('tunnel', tunnelId)?.code ?? t('common.tunnel');
  const [firstId, secondId] = batchIds;
  return (
    <ProblemCard
      icon={RECORD_ICONS.batch}
      title={t('syncReview.sharedBags.title', { code, count: bagCount })}
      message={t('syncReview.sharedBags.message')}
    >
      <KeepBatchButton tunnelId={tunnelId} keptBatchId={firstId} removedBatchId={secondId} />
      <KeepBatchButton tunnelId={tunnelId} keptBatchId={secondId} removedBatchId={firstId} />
    </ProblemCard>
  );
}
