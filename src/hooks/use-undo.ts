import { openDraftForm } from './draft-navigation'
import { useStores } from './use-stores'

/** Returns the function that undoes the latest transaction and reopens the form whose draft that restores. */
export function useUndo(): () => void {
  const { logStore } = useStores()

  return () => {
    const previousLog = logStore.getState().log
    logStore.undoTransaction()
    openDraftForm(logStore.getState().log, previousLog)
  }
}
