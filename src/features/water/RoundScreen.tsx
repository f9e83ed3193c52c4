import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryScreen, Screen, ScreenContent } from '@/components/common';
import { FormScreen, useFormDatabase, useSubmission } from '@/components/forms';
import { useOwnerAction } from '@/components/records';
import { createIrrigationRound } from '@/db/commands/irrigation';
import { listTunnelWaterings, type TunnelWatering } from '@/db/queries/irrigation';
import { listRecipes } from '@/db/queries/recipes';
import { indexById } from '@/domain/collections';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { RoundLineCard } from './RoundLineCard';
import { RoundDoses, RoundSummary } from './RoundTotals';
import { ShortageSheet, useShortageState } from './ShortageSheet';
import { useRoundForm } from './useRoundForm';

function RoundForm({ tunnels }: { tunnels: TunnelWatering[] }): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const date = useToday();
  const shortageState = useShortageState();
  const { data: recipes = [] } = useDatabaseQuery(listRecipes);
  const form = useRoundForm(tunnels);
  const { control } = form;
  const { fields } = useFieldArray({ control, name: 'lines' });
  const tunnelsById = indexById(tunnels);
  const submission = useSubmission(form, {
    save({ lines }) {
      const inputs = lines.flatMap(({ isSelected, ...line }) =>
        isSelected ? { ...line, date } : [],
      );
      return database.write((transaction) => createIrrigationRound(transaction, inputs));
    },
    onError: shortageState.handleError,
  });

  function saveWaterOnly(shortProductId: string): void {
    form.getValues('lines').forEach(({ recipeId }, index) => {
      const recipe = recipes.find(({ id }) => id === recipeId);
      if (recipe?.items.some((item) => item.productId === shortProductId)) {
        form.setValue(`lines.${index}.recipeId`, null, { shouldDirty: true });
      }
    });
    void submission.submit();
  }

  return (
    <FormScreen
      title={t('water.round.title')}
      saveLabel={t('water.round.save')}
      submission={submission}
    >
      <RoundSummary control={control} tunnels={tunnels} />
      {fields.map(({ id, tunnelId }, index) => (
        <RoundLineCard
          key={id}
          control={control}
          index={index}
          tunnel={tunnelsById.get(tunnelId)}
        />
      ))}
      <RoundDoses control={control} recipes={recipes} />
      <ShortageSheet state={shortageState} onSaveWaterOnly={saveWaterOnly} />
    </FormScreen>
  );
}

function NoTunnelsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addAction = useOwnerAction({
    label: t('common.addTunnel'),
    onPress: () => navigation.navigate('TunnelForm', { returnsToCaller: true }),
  });
  return (
    <Screen title={t('water.round.title')}>
      <ScreenContent>
        <EmptyState
          scene="tunnel"
          title={t('water.round.empty.title')}
          message={t('water.round.empty.message')}
          action={addAction || undefined}
        />
      </ScreenContent>
    </Screen>
  );
}

export function RoundScreen(): ReactNode {
  const { t } = useTranslation();
  const tunnelsQuery = useDatabaseQuery(listTunnelWaterings, useToday());
  return (
    <QueryScreen title={t('water.round.title')} query={tunnelsQuery}>
      {(tunnels) => (tunnels.length > 0 ? <RoundForm tunnels={tunnels} /> : <NoTunnelsScreen />)}
    </QueryScreen>
  );
}
