// Scaffold.
export type Biometrics = object

export function createPhoneBiometrics(): Biometrics {
  return {}
}
