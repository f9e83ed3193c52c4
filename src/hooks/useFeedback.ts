import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface Feedback {
  /** Confirms a save with a snackbar and a light haptic. */
  showSuccess(message: string, ...actions: (SnackbarAction | undefined)[]): void;
  /** Explains a refusal or a failure in a sheet that stays until it is dismissed. */
  showAlert(message: string, title?: string): void;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}
