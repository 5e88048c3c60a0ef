import type { FlagStore } from '../scenarios/flag-store'
import type { AuthenticationOutcome, Biometrics, Enrollment } from '@/services/biometrics'

const UNSUCCESSFUL_OUTCOMES = ['cancelled', 'failed'] as const

/** Accepts every prompt, except one for each of the `unlock-cancelled` and `unlock-failed` flags. */
export function createBrowserBiometrics(flags: FlagStore): Biometrics {
  async function getEnrollment(): Promise<Enrollment> {
    if (flags.hasFlag('no-screen-lock')) {
      return 'none'
    }
    return flags.hasFlag('no-biometrics') ? 'passcode' : 'biometrics'
  }

  async function authenticateUser(): Promise<AuthenticationOutcome> {
    const outcome = UNSUCCESSFUL_OUTCOMES.find(name => flags.hasFlag(`unlock-${name}`))
    if (!outcome) {
      return 'authenticated'
    }
    flags.clearFlag(`unlock-${outcome}`)
    return outcome
  }

  return { getEnrollment, authenticateUser }
}
