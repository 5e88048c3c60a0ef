import { Pressable, View } from 'react-native'

/** Stands in for the native sheet. Its "Dismiss sheet" button is a swipe down or Android's Back. */
export function BottomSheet({ index, onClose, children }) {
  return index >= 0 && (
    <View aria-modal>
      <Pressable role="button" aria-label="Dismiss sheet" onPress={onClose} />
      {children}
    </View>
  )
}
