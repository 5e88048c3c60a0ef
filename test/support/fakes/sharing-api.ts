// Scaffold.
export function createTestSharingApi() {
  return {}
}
