import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

import { createPhoneBiometrics } from '@/services/biometrics'

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}))

describe('createPhoneBiometrics', () => {
  it.each([
    [SecurityLevel.NONE, 'none'],
    [SecurityLevel.SECRET, 'passcode'],
    [SecurityLevel.BIOMETRIC_WEAK, 'biometrics'],
    [SecurityLevel.BIOMETRIC_STRONG, 'biometrics'],
  ])('maps security level %i to "%s"', async (level, expected) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level)

    expect(await createPhoneBiometrics().getEnrollment()).toBe(expected)
  })

  it.each([
    [{ success: true }, 'authenticated'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'system_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'failed'],
  ])('maps result %j to "%s"', async (result, expected) => {
    jest.mocked(authenticateAsync).mockResolvedValue(result)

    expect(await createPhoneBiometrics().authenticateUser('Unlock')).toBe(expected)
  })

  it('maps a native rejection to "failed"', async () => {
    jest.mocked(authenticateAsync).mockRejectedValue(new Error('MissingActivity'))

    expect(await createPhoneBiometrics().authenticateUser('Unlock')).toBe('failed')
  })
})
