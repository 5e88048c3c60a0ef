import { createStore } from 'zustand/vanilla'

import type { StoreApi } from 'zustand/vanilla'

export interface Toast {
  message: string
  kind: 'info' | 'undo' | 'error'
}

export interface ToastStore extends StoreApi<{ toast: Toast | null }> {
  showToast: (message: string) => void
  /** Shows `message` with an Undo button for the latest transaction on the log. */
  showUndoToast: (message: string) => void
  showErrorToast: (message: string) => void
  showWriteFailure: () => void
  dismissToast: () => void
  dismissUndoToast: () => void
}

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }))

  function showErrorToast(message: string): void {
    store.setState({ toast: { message, kind: 'error' } })
  }

  return {
    ...store,
    showToast: message => store.setState({ toast: { message, kind: 'info' } }),
    showUndoToast: message => store.setState({ toast: { message, kind: 'undo' } }),
    showErrorToast,
    showWriteFailure: () => showErrorToast('Couldn’t save. Free up some space on your phone, then try again.'),
    dismissToast: () => store.setState({ toast: null }),
    dismissUndoToast: () => store.setState(state => state.toast?.kind === 'undo' ? { toast: null } : state),
  }
}
