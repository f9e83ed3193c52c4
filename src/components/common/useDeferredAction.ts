import { useRef } from 'react';

export interface DeferredAction {
  /** Closes the sheet, and runs `action` once it is hidden. */
  closeAndRun: (action: () => void) => void;
  /** The sheet's `onHidden`. */
  onHidden: () => void;
}

/** Lets a button in a sheet open a screen or another sheet. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    closeAndRun(action) {
      actionRef.current = action;
      onClose();
    },
    onHidden() {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
