export function createTestSecureStore() {
  const secrets = new Map<string, string>()
  return {
    secrets,
    getSecret: jest.fn((key: string) => secrets.get(key) ?? null),
    setSecret: jest.fn((key: string, secret: string) => void secrets.set(key, secret)),
    removeSecret: jest.fn(async (key: string) => void secrets.delete(key)),
  }
}
