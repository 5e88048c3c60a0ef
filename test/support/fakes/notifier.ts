// Scaffold.
export function createTestNotifier() {
  return {}
}
