import * as Sentry from '@sentry/react-native'

import { sanitizeEvent } from './crash-event'

import type { ReactNativeOptions } from '@sentry/react-native'

export interface CrashReporter {
  /** Reporting starts disabled. While it is enabled, uncaught errors and native crashes are reported too. */
  setEnabled: (isEnabled: boolean) => void
  reportError: (error: unknown) => void
}

// The tracing, profiling and replay rates stay unset, because even a rate of 0 installs their integrations.
const ERRORS_ONLY_OPTIONS: ReactNativeOptions = {
  // Breadcrumbs would hold request URLs, which contain the share code. Native crashes bypass `beforeSend`.
  maxBreadcrumbs: 0,
  enableAppHangTracking: false,
  enableAutoPerformanceTracing: false,
  enableAutoSessionTracking: false,
  enableWatchdogTerminationTracking: false,
  sendClientReports: false,
  sendDefaultPii: false,
  tracePropagationTargets: [],
}

/** Sends nothing in a debug build or without a `dsn`. */
export function createSentryReporter(connection: Pick<ReactNativeOptions, 'dsn' | 'transport'>): CrashReporter {
  let isRunning = false

  function setEnabled(isEnabled: boolean): void {
    if (__DEV__ || !connection.dsn || isEnabled === isRunning) {
      return
    }
    isRunning = isEnabled
    if (isEnabled) {
      // `close` is asynchronous, so `beforeSend` drops the events that arrive before it completes.
      Sentry.init({ ...connection, ...ERRORS_ONLY_OPTIONS, beforeSend: event => isRunning ? sanitizeEvent(event) : null })
    }
    else {
      void Sentry.close()
    }
  }

  return { setEnabled, reportError: error => void Sentry.captureException(error) }
}

export function createPhoneCrashReporter(): CrashReporter {
  return createSentryReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN })
}
