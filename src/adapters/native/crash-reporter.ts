import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/adapters/types';
import { redactError } from '@/domain/error-redaction';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
};

export function createCrashlyticsReporter(): CrashReporter {
  // getCrashlytics() installs the handler for uncaught errors, so redaction wraps it afterwards.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  // Crashlytics tracks the rejections of the `promise` polyfill only, which Hermes does not use.
  // Collection is off in a debug build, where React Native's own tracker stays in place.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => recordError(crashlytics, redactError(error)),
    });
  }

  return { recordError: (error) => recordError(crashlytics, error) };
}
