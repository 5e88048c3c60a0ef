import { useStores } from './use-stores'

// Scaffold.
export function useIsLocked(): boolean {
  useStores()
  return false
}
