import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

import { closeScreen } from './navigation'
import { useDevice } from './use-device'

/** If `isEnabled`, returns to the interrupted task when Premium is granted after the screen has opened. */
export function useCloseOnUpgrade(isEnabled: boolean): void {
  const { isPremium } = useDevice()
  const isFocused = useIsFocused()
  const [wasPremium] = useState(isPremium)
  const shouldClose = isEnabled && isFocused && isPremium && !wasPremium

  useEffect(() => {
    if (shouldClose) {
      closeScreen()
    }
  }, [shouldClose])
}
