import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';

import { useServices } from '@/hooks/useServices';
import { createStore } from '@/store';
import type { Language } from '@/types/records';

import { useResource } from './useResource';

/** Loads the stored state and the fonts behind the splash screen, and applies the language. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { i18n } = useTranslation();

  const store = useResource(async () => {
    const [loadedStore] = await Promise.all([createStore(services), services.fonts.loadFonts()]);
    let appliedLanguage: Language | null = null;
    function applyLanguage(): void {
      const { language } = loadedStore.getState().settings;
      if (language === null || language === appliedLanguage) return;
      appliedLanguage = language;
      void i18n.changeLanguage(language);
    }
    applyLanguage();
    loadedStore.subscribe(applyLanguage);
    return loadedStore;
  });

  return store && <Provider store={store}>{children}</Provider>;
}
