import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import type { CrashReporter } from '../crashReporter';
import { removeUserData } from './crashEvent';

/** Without a DSN the SDK is never initialized, and its calls do nothing. */
export function createCrashReporter(): CrashReporter {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn === 'string' && dsn !== '') {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      enableCaptureFailedRequests: false,
      beforeSend: removeUserData,
    });
  }
  return {
    reportError: (error) => void Sentry.captureException(error),
    setAccountId: (id) => Sentry.setUser(id === null ? null : { id }),
  };
}
