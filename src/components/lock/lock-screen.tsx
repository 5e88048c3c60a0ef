import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import { useEffect } from 'react'
import { BackHandler, Keyboard } from 'react-native'
import { useStore } from 'zustand'

import { BlockingScreen } from '@/components/ui/blocking-screen'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

/** Keeps the keyboard and Android's Back from acting on the hidden screens. Returns a function that releases them. */
function blockHiddenInput(): () => void {
  Keyboard.dismiss()
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
    BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp()
      return true
    }),
  ]
  return () => subscriptions.forEach(subscription => subscription.remove())
}

export function LockScreen(): ReactNode {
  const { lockStore } = useStores()
  const hasUnlockFailed = useStore(lockStore, state => state.hasUnlockFailed)

  useEffect(() => blockHiddenInput(), [])

  return (
    <BlockingScreen icon={Lock} title="Milkwell is locked" message="Use your fingerprint, face or passcode to open your log.">
      {hasUnlockFailed && <FieldError message="Your phone couldn’t confirm it’s you. Wait a moment, then try again." />}
      <Button size="large" icon={LockOpen} label="Unlock" onPress={lockStore.unlockApp} />
    </BlockingScreen>
  )
}
