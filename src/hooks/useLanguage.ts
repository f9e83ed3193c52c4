import { useTranslation } from 'react-i18next';

import { selectLanguage } from '@/i18n';
import { updateSettings } from '@/store/settings';
import type { Language } from '@/types/records';

import { useAppDispatch } from './useStore';

export function useLanguage(): [language: Language, setLanguage: (language: Language) => void] {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
  return [selectLanguage([i18n.language]), (language) => dispatch(updateSettings({ language }))];
}
