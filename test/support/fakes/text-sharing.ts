export function createTestTextSharing() {
  return { copyText: jest.fn().mockResolvedValue(undefined), shareText: jest.fn().mockResolvedValue(undefined) }
}
