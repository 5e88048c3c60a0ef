import { useStores } from './use-stores'

// Scaffold.
export function useRemainingReminderTimes(): number[] {
  useStores()
  return []
}
