// Scaffold.
export type TextSharing = object

export function createPhoneTextSharing(): TextSharing {
  return {}
}
