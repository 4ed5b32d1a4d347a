import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/adapters/types';
import { redactError } from '@/domain/error-redaction';

export function createCrashlyticsReporter(): CrashReporter {
  // getCrashlytics() installs the handler for uncaught errors, so redaction wraps it afterwards.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  return { recordError: (error) => recordError(crashlytics, error) };
}
