// Scaffold.
export function createTestShortcuts() {
  return {}
}
