import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { Pressable, View } from 'react-native'

/**
 * A fake of the native sheet. Its "Dismiss sheet" button is a swipe down or Android's Back. As on
 * Android, `present` is ignored until a dismissal has rendered. As can happen on iOS, `onClose` for
 * an `index` of -1 arrives only after the next sheet has opened.
 */
export function BottomSheet({ ref, index, onClose, children }) {
  const [isDismissed, setIsDismissed] = useState(false)
  const isCloseEventPendingRef = useRef(false)
  const isPresented = index >= 0 && !isDismissed
  const emitCloseEvent = useEffectEvent(() => onClose())

  useImperativeHandle(ref, () => ({ present: () => isDismissed && setIsDismissed(false) }))
  useEffect(() => {
    if (isPresented && isCloseEventPendingRef.current) {
      emitCloseEvent()
    }
    if (isPresented) {
      isCloseEventPendingRef.current = true
    }
  }, [isPresented])

  function handleDismiss() {
    isCloseEventPendingRef.current = false
    setIsDismissed(true)
    onClose()
  }

  return isPresented && (
    <View aria-modal>
      <Pressable role="button" aria-label="Dismiss sheet" onPress={handleDismiss} />
      {children}
    </View>
  )
}
