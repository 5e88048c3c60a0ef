import { useRef } from 'react'
import { Keyboard } from 'react-native'

import { closeScreen } from './navigation'
import { useServices } from './use-services'
import { useStores } from './use-stores'

import type { WriteResult } from '@/storage/storage'

type SubmitForm = <Reason extends string>(
  writeRecords: () => WriteResult<Reason>,
  successMessage: string,
  onSuccess?: () => void,
) => Reason | 'write_failed' | null

/**
 * Returns the function that finishes a form. After a successful write it plays the haptic, offers
 * Undo, calls `onSuccess` (by default it closes the screen) and ignores further calls, so a double
 * tap saves once. After a refusal it returns the reason, and shows its entry in `errorMessages` as
 * a toast, because the message beside the field can be scrolled out of view.
 */
export function useSubmit(errorMessages: Partial<Record<string, string>> = {}): SubmitForm {
  const { haptics } = useServices()
  const { toastStore } = useStores()
  const isSubmittedRef = useRef(false)

  return (writeRecords, successMessage, onSuccess = closeScreen) => {
    if (isSubmittedRef.current) {
      return null
    }
    Keyboard.dismiss()
    const result = writeRecords()
    if (!result.ok) {
      const message = errorMessages[result.error]
      if (message) {
        toastStore.showErrorToast(`Not saved yet. ${message}`)
      }
      return result.error
    }
    isSubmittedRef.current = true
    haptics.playSuccess()
    toastStore.showUndoToast(successMessage)
    onSuccess()
    return null
  }
}
