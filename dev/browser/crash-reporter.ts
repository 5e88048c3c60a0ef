import type { CrashReporter } from '@/services/crash-reporter'

// Scaffold.
export function createBrowserCrashReporter(): CrashReporter {
  return {}
}
