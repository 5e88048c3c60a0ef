import { setStringAsync } from 'expo-clipboard'
import { Share } from 'react-native'

/** Each method rejects if it fails. */
export interface TextSharing {
  copyText: (text: string) => Promise<void>
  /** Opens the system's share sheet. Cancelling it is not a failure. */
  shareText: (text: string) => Promise<void>
}

export function createPhoneTextSharing(): TextSharing {
  return {
    copyText: async (text) => {
      await setStringAsync(text)
    },
    shareText: async (message) => {
      await Share.share({ message })
    },
  }
}
