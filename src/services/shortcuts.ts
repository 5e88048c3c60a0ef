// Scaffold.
export type Shortcuts = object

export function createPhoneShortcuts(): Shortcuts {
  return {}
}
