import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FieldRow } from '@/components/common';
import { FormChoiceField, FormNumberField } from '@/components/forms';
import { FormTunnelPicker } from '@/components/records';
import type { BagCounts } from '@/db/queries/bagSelection';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import type { BagSelectionValues } from './bagSelectionForm';
import { RowChips } from './RowChips';
import { useSelectedBagCounts } from './useSelectedBagCounts';

const SCOPES = ['tunnel', 'rows', 'range'] as const;

function EmptyBagsBanner({ bagCount, emptyCount }: BagCounts): ReactNode {
  const { t } = useTranslation();
  const occupiedCount = bagCount - emptyCount;
  return (
    <Banner
      tone={emptyCount > 0 ? 'primary' : 'warning'}
      icon={emptyCount > 0 ? 'view-grid-outline' : 'alert'}
      title={t('batches.selection.emptyBags', { count: emptyCount })}
      message={
        occupiedCount > 0
          ? t('batches.selection.occupiedBags', { count: occupiedCount })
          : undefined
      }
    />
  );
}

/** Edits the `BagSelectionValues` of the surrounding `FormProvider`. */
export function BagSelectionFields(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, setValue } = useFormContext<BagSelectionValues>();
  const [scope, tunnelId] = useWatch({ control, name: ['scope', 'tunnelId'] });
  const counts = useSelectedBagCounts();
  const countField = { control, inputMode: 'numeric' } as const;

  return (
    <>
      {scope !== 'bags' && (
        <FormTunnelPicker
          control={control}
          name="tunnelId"
          onPicked={() => setValue('rowIds', [])}
        />
      )}
      {scope !== 'bags' && tunnelId !== null && (
        <>
          <FormChoiceField
            control={control}
            name="scope"
            label={t('batches.selection.scope')}
            options={SCOPES.map((value) => ({
              value,
              label: t(`batches.selection.scopes.${value}`),
            }))}
          />
          {scope !== 'tunnel' && <RowChips tunnelId={tunnelId} />}
          {scope === 'range' && (
            <FieldRow>
              <FormNumberField
                {...countField}
                name="firstPosition"
                label={t('batches.selection.firstBag')}
              />
              <FormNumberField
                {...countField}
                name="lastPosition"
                label={t('batches.selection.lastBag')}
              />
            </FieldRow>
          )}
          {scope === 'tunnel' && counts?.bagCount === 0 && (
            <Banner
              tone="warning"
              icon="alert"
              title={t('batches.selection.noBags.title')}
              message={t('batches.selection.noBags.message')}
              onPress={() => navigation.navigate('Tunnel', { tunnelId })}
            />
          )}
        </>
      )}
      {counts && counts.bagCount > 0 && <EmptyBagsBanner {...counts} />}
      <FormNumberField
        {...countField}
        name="plantsPerBag"
        label={t('batches.selection.plantsPerBag')}
      />
    </>
  );
}
