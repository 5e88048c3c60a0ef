// Scaffold.
export function createTestBiometrics() {
  return {}
}
