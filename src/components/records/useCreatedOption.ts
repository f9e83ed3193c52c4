import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabase } from '@/hooks/useFarm';

import type { Option } from '../common';

/**
 * Returns a function to call before opening a record's form. If that form saves, `onCreated`
 * receives the option that it added. After a cancelled form, a pulled record is not mistaken for it.
 */
export function useCreatedOption(
  options: readonly Option[],
  onCreated: (id: string) => void,
): () => void {
  const navigation = useAppNavigation();
  const database = useDatabase();
  const previousIdsRef = useRef<Set<string> | null>(null);
  const reportCreated = useEffectEvent(onCreated);

  useEffect(() => {
    const previousIds = previousIdsRef.current;
    const created = previousIds && options.find((option) => !previousIds.has(option.value));
    if (!created) return;
    previousIdsRef.current = null;
    reportCreated(created.value);
  }, [options]);

  return () => {
    const unsubscribeFromWrites = database.subscribe(({ hasLocalEdits }) => {
      if (hasLocalEdits) previousIdsRef.current = new Set(options.map((option) => option.value));
    });
    const unsubscribeFromFocus = navigation.addListener('focus', () => {
      unsubscribeFromWrites();
      unsubscribeFromFocus();
    });
  };
}
