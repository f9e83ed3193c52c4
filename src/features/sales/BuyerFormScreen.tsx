import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteBuyer, saveBuyer } from '@/db/commands/sales';
import type { Buyer } from '@/db/schema';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';

function BuyerForm({ buyer }: { buyer: Buyer | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const form = useValidatedForm(
    { name: buyer?.name ?? '', contact: buyer?.contact ?? '' },
    (rules) => ({ name: rules.requiredText(), contact: rules.optionalNote() }),
  );
  const submission = useSubmission(form, {
    save: (fields) => database.write((transaction) => saveBuyer(transaction, fields, buyer?.id)),
  });
  return (
    <FormScreen
      title={t(buyer ? 'sales.buyers.edit' : 'sales.buyers.add')}
      submission={submission}
      deletion={
        buyer && {
          name: buyer.name,
          consequence: t('sales.buyers.deleteConsequence'),
          command: (transaction) => deleteBuyer(transaction, buyer.id),
          // Closes the buyer's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="contact"
        label={t('sales.buyers.contact')}
        hint={t('sales.buyers.contactHint')}
        multiline
      />
    </FormScreen>
  );
}

export function BuyerFormScreen({ route }: ScreenProps<'BuyerForm'>): ReactNode {
  return (
    <RecordLoader type="buyer" id={route.params?.buyerId}>
      {(buyer) => <BuyerForm buyer={buyer} />}
    </RecordLoader>
  );
}
