export function createTestCrashReporter() {
  const reporter = {
    isEnabled: false,
    sentErrors: [],
    setEnabled: (isEnabled: boolean) => {
      reporter.isEnabled = isEnabled
    },
    reportError: (error: unknown) => {
      if (reporter.isEnabled) {
        reporter.sentErrors.push(error)
      }
    },
  }
  return reporter
}
