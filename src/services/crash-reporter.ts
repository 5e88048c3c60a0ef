// Scaffold.
export type CrashReporter = object

export function createPhoneCrashReporter(): CrashReporter {
  return {}
}
