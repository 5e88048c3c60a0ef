// Scaffold.
export type Billing = object

export function createPhoneBilling(): Billing {
  return {}
}
