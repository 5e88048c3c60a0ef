// Scaffold.
export type Notifier = object

export function createPhoneNotifier(): Notifier {
  return {}
}
