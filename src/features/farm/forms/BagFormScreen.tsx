import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryScreen } from '@/components/common';
import {
  FormNumberField,
  FormScreen,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteBags, setBagVolume } from '@/db/commands/bags';
import { listBagVolumes, type BagVolume } from '@/db/queries/rows';
import { toInputText } from '@/domain/numbers';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { VOLUME_INPUT } from './numberInputs';

interface BagFormProps {
  bagIds: string[];
  volumes: [BagVolume, ...BagVolume[]];
}

function BagForm({ bagIds, volumes }: BagFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const isMixed = volumes.length > 1;
  const name =
    bagIds.length === 1 ? volumes[0].code : t('common.bagCount', { count: bagIds.length });
  const form = useValidatedForm<{ volumeMl: string }, { volumeMl: number | null }>(
    { volumeMl: isMixed ? '' : toInputText(volumes[0].volumeMl, VOLUME_INPUT.scale) },
    // Mixed volumes start blank, and saving that would erase them all.
    (rules) => ({
      volumeMl: isMixed ? rules.requiredNumber(VOLUME_INPUT) : rules.optionalNumber(VOLUME_INPUT),
    }),
  );
  const submission = useSubmission(form, {
    save: ({ volumeMl }) =>
      database.write((transaction) => setBagVolume(transaction, bagIds, volumeMl)),
  });

  return (
    <FormScreen
      title={t('farm.bags.edit', { count: bagIds.length })}
      submission={submission}
      deletion={{
        name,
        consequence: t('farm.bags.deleteConsequence'),
        command: (transaction) => deleteBags(transaction, bagIds),
      }}
    >
      <ListRow icon="sack" title={name} />
      <FormNumberField
        control={form.control}
        name="volumeMl"
        label={t('farm.bags.volume')}
        hint={isMixed ? t('farm.bags.mixedVolumes') : undefined}
        suffix={VOLUME_INPUT.unit}
      />
    </FormScreen>
  );
}

export function BagFormScreen({ route }: ScreenProps<'BagForm'>): ReactNode {
  const { t } = useTranslation();
  const { bagIds } = route.params;
  const volumesQuery = useDatabaseQuery(listBagVolumes, bagIds);
  return (
    <QueryScreen title={t('common.edit')} query={volumesQuery}>
      {(volumes) => <BagForm bagIds={bagIds} volumes={volumes} />}
    </QueryScreen>
  );
}
