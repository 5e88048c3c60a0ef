import type { AuthenticationOutcome, Enrollment } from '@/services/biometrics'

/** Answers every prompt with `outcome`. The app prompts at launch, so `cancelled` keeps it locked. */
export function createTestBiometrics(outcome: AuthenticationOutcome = 'authenticated', enrollment: Enrollment = 'biometrics') {
  return { getEnrollment: jest.fn(async () => enrollment), authenticateUser: jest.fn(async () => outcome) }
}
