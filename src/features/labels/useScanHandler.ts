import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { getScanResult, type ScanResult } from '@/db/queries/scanResults';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useDatabase } from '@/hooks/useFarm';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';

/** How long a code must be out of view before it counts as a new scan. */
const RESCAN_DELAY_MS = 2000;

/** Returns the camera's `onCodeScanned`, which fires every frame, and calls `onResult` once a scan. */
export function useScanHandler(
  onResult: (result: ScanResult) => void,
): (payload: string) => Promise<void> {
  const { clock, device } = useServices();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const feedback = useFeedback();
  const handleError = useErrorHandler();
  const lastFrameRef = useRef({ payload: '', timeMs: 0 });
  const isReadingRef = useRef(false);

  // Restarting the delay keeps Back from reopening a label that is still in view.
  useFocusEffect(
    useCallback(() => {
      lastFrameRef.current.timeMs = clock.now();
    }, [clock]),
  );

  return async (payload) => {
    if (isReadingRef.current) return;
    const lastFrame = lastFrameRef.current;
    const timeMs = clock.now();
    lastFrameRef.current = { payload, timeMs };
    if (payload === lastFrame.payload && timeMs - lastFrame.timeMs < RESCAN_DELAY_MS) return;

    isReadingRef.current = true;
    try {
      const result = await database.read((db) => getScanResult(db, payload));
      if (!navigation.isFocused()) return;
      device.playConfirmationHaptic();
      onResult(result);
    } catch (error) {
      feedback.showAlert(handleError(error));
    } finally {
      isReadingRef.current = false;
    }
  };
}
