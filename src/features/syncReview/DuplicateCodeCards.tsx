import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { renumberDuplicatePlants } from '@/db/commands/mergeProblems';
import type { DuplicatePlantCodes, DuplicateTunnelCode } from '@/db/queries/mergeProblems';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useRecord } from '@/hooks/useRecord';

import { ProblemCard } from './ProblemCard';

function EditTunnelButton({ tunnelId }: { tunnelId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useRecord('tunnel', tunnelId)?.name ?? t('common.tunnel');
  return (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('syncReview.duplicateTunnelCode.edit', { name })}
      onPress={() => navigation.navigate('TunnelForm', { tunnelId })}
    />
  );
}

export function DuplicateTunnelCodeCard({ code, tunnelIds }: DuplicateTunnelCode): ReactNode {
  const { t } = useTranslation();
  return (
    <ProblemCard
      icon="content-duplicate"
      title={t('syncReview.duplicateTunnelCode.title', { code, total: tunnelIds.length })}
      message={t('syncReview.duplicateTunnelCode.message')}
    >
      {tunnelIds.map((tunnelId) => (
        <EditTunnelButton key={tunnelId} tunnelId={tunnelId} />
      ))}
    </ProblemCard>
  );
}

export function DuplicatePlantCodesCard({ firstCode, codeCount }: DuplicatePlantCodes): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCommand();
  return (
    <ProblemCard
      icon="content-duplicate"
      title={t('syncReview.duplicatePlantCodes.title', { count: codeCount })}
      message={t('syncReview.duplicatePlantCodes.message', { code: firstCode })}
    >
      <Button
        variant="secondary"
        icon="format-list-numbered"
        label={t('syncReview.duplicatePlantCodes.renumber')}
        onPress={() => runCommand(renumberDuplicatePlants, { message: t('common.saved') })}
      />
    </ProblemCard>
  );
}
