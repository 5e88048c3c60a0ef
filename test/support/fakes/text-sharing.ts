// Scaffold.
export function createTestTextSharing() {
  return {}
}
