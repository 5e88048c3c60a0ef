// Scaffold.
export type Files = object

export function createPhoneFiles(): Files {
  return {}
}
