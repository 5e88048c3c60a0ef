import type { CrashReporter } from '@/services/crash-reporter'

export function createBrowserCrashReporter(): CrashReporter {
  return { setEnabled: () => {}, reportError: () => {} }
}
