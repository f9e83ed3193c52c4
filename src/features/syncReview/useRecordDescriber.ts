import { useTranslation } from 'react-i18next';

import type { RelatedRecords } from '@/db/queries/relatedRecords';
import { useFormatters } from '@/hooks/useFormatters';

import { RecordDescriber } from './recordDescriber';

export function useRecordDescriber(related: RelatedRecords): RecordDescriber {
  const { t } = useTranslation();
  return new RecordDescriber(t, useFormatters(), related);
}
