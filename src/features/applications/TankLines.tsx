import { Fragment, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section, TextButton } from '@/components/common';
import { FormChoiceField } from '@/components/forms';
import { FormTargetPicker } from '@/components/records';
import { APPLICATION_METHODS } from '@/domain/doses';
import type { ProductType } from '@/types/records';

import { DoseFields } from './DoseFields';
import { IntervalFields } from './IntervalFields';
import { ProductFields } from './ProductFields';
import type { LinePreview, LineProps } from './tankPreview';
import { EMPTY_LINE, type TankForm } from './tankValues';
import type { TankPrefill } from './useTankPrefill';

interface TankLinesProps {
  form: TankForm;
  prefill: TankPrefill;
  previews: LinePreview[];
  doseHints: (string | undefined)[];
  preferredType?: ProductType;
}

/** The products of a tank. The target and the method, which they share, sit within the first. */
export function TankLines({
  form,
  prefill,
  previews,
  doseHints,
  preferredType,
}: TankLinesProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { onProductChanged, onTargetPicked } = prefill;

  const renderFirstLine = (line: LineProps): ReactNode => (
    <>
      <ProductFields {...line} preferredType={preferredType} onProductChanged={onProductChanged} />
      <FormTargetPicker
        control={control}
        name="target"
        label={t('applications.target')}
        batchStatuses={['active', 'planning', 'completed']}
        onPicked={onTargetPicked}
      />
      <DoseFields {...line} hint={doseHints[line.index]} />
      <FormChoiceField
        control={control}
        name="method"
        label={t('applications.method')}
        options={APPLICATION_METHODS.map((value) => ({
          value,
          label: t(`common.methods.${value}`),
        }))}
      />
      <IntervalFields {...line} />
    </>
  );

  // A saved line is deleted from its own screen, which asks for a reason.
  const renderOtherLine = (line: LineProps, isSaved: boolean): ReactNode => (
    <Section
      title={t('applications.lineTitle', { number: line.index + 1 })}
      action={
        !isSaved && { label: t('applications.removeLine'), onPress: () => remove(line.index) }
      }
    >
      <ProductFields {...line} onProductChanged={onProductChanged} />
      <DoseFields {...line} hint={doseHints[line.index]} />
      <IntervalFields {...line} />
    </Section>
  );

  return (
    <>
      {fields.map(({ id, applicationId }, index) => {
        const preview = previews[index];
        if (!preview) return null;
        const line = { form, index, preview };
        return (
          <Fragment key={id}>
            {index === 0 ? renderFirstLine(line) : renderOtherLine(line, applicationId !== null)}
          </Fragment>
        );
      })}
      <TextButton
        icon="plus"
        label={t('applications.addLine')}
        className="-my-2 px-1"
        onPress={() => append(EMPTY_LINE, { shouldFocus: false })}
      />
    </>
  );
}
