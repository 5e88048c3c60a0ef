// Scaffold.
export function createTestBilling(_isPurchased = false) {
  return {}
}
