import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CheckboxRow } from '@/components/common';
import { FormNumberField } from '@/components/forms';
import type { TunnelWatering } from '@/db/queries/irrigation';
import { useRecord } from '@/hooks/useRecord';

import { FormRecipePicker } from './RecipePicker';
import { TunnelBadges } from './TunnelBadges';
import type { RoundFormState } from './useRoundForm';
import { describeTunnel } from './waterText';

interface RoundLineCardProps {
  control: RoundFormState['control'];
  index: number;
  /** Undefined when the tunnel was deleted after the form opened. */
  tunnel: TunnelWatering | undefined;
}

export function RoundLineCard({ control, index, tunnel }: RoundLineCardProps): ReactNode {
  const { t } = useTranslation();
  const { field: selection } = useController({ control, name: `lines.${index}.isSelected` });
  const tunnelId = useWatch({ control, name: `lines.${index}.tunnelId` });
  const deletedTunnel = useRecord('tunnel', tunnel ? null : tunnelId);
  const name = describeTunnel(t, tunnel ?? deletedTunnel);
  return (
    <Card className="gap-1.5 px-3.5 pb-3 pt-1">
      <CheckboxRow
        label={name}
        description={deletedTunnel && t('common.deleted')}
        isChecked={selection.value}
        onChange={selection.onChange}
      />
      {tunnel && <TunnelBadges tunnel={tunnel} />}
      {selection.value && (
        <View className="flex-row flex-wrap gap-2">
          <View className="grow basis-28">
            <FormNumberField
              control={control}
              name={`lines.${index}.volumeMl`}
              label={t('water.volume')}
              aria-label={`${t('water.volume')}, ${name}`}
              suffix="L"
            />
          </View>
          <View className="grow-[4] basis-44">
            <FormRecipePicker control={control} name={`lines.${index}.recipeId`} />
          </View>
        </View>
      )}
    </Card>
  );
}
