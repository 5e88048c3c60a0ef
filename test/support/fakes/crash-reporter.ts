// Scaffold.
export function createTestCrashReporter() {
  return {}
}
