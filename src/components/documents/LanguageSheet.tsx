import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '@/i18n';
import type { Language } from '@/types/records';

import { ActionSheet, type SheetStateProps } from '../common';

interface LanguageSheetProps extends SheetStateProps {
  /** Called once the sheet is hidden, so that the share sheet can open. */
  onSelect: (language: Language) => void;
}

export function LanguageSheet({ onSelect, ...sheet }: LanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheet}
      title={t('dataExport.document.language')}
      actions={LANGUAGE_OPTIONS.map(({ value, label }) => ({
        label,
        icon: 'file-document-outline',
        onPress: () => onSelect(value),
      }))}
    />
  );
}
