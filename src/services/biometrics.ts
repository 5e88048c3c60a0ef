import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

import type { LocalAuthenticationError } from 'expo-local-authentication'

/** The strongest credential that is set up on the phone. */
export type Enrollment = 'biometrics' | 'passcode' | 'none'
export type AuthenticationOutcome = 'authenticated' | 'cancelled' | 'failed'

export interface Biometrics {
  getEnrollment: () => Promise<Enrollment>
  /** Shows the system prompt, which falls back to the phone's passcode. It does not reject. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationOutcome>
}

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel']

async function getEnrollment(): Promise<Enrollment> {
  const level = await getEnrolledLevelAsync()
  if (level === SecurityLevel.NONE) {
    return 'none'
  }
  return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics'
}

async function showPrompt(promptMessage: string): Promise<AuthenticationOutcome> {
  const result = await authenticateAsync({ promptMessage, requireConfirmation: false })
  if (result.success) {
    return 'authenticated'
  }
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed'
}

export function createPhoneBiometrics(): Biometrics {
  return { getEnrollment, authenticateUser: promptMessage => showPrompt(promptMessage).catch(() => 'failed') }
}
