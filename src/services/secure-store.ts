// Scaffold.
export type SecureStore = object

export function createPhoneSecureStore(): SecureStore {
  return {}
}
