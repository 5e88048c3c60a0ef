import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Wrench from 'lucide-react-native/icons/wrench'
import { useState } from 'react'

import { BackupActions } from '@/components/backup/backup-actions'
import { BlockingScreen } from '@/components/ui/blocking-screen'
import { Button } from '@/components/ui/button'

import type { ReactNode } from 'react'

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const [isBackupOpen, setIsBackupOpen] = useState(false)
  return (
    <BlockingScreen
      icon={Wrench}
      title="Something went wrong"
      message="Your log is still on this phone. If this keeps happening, back it up and update Milkwell."
    >
      <Button size="large" variant={isBackupOpen ? 'secondary' : 'primary'} icon={RotateCw} label="Try again" onPress={onRetry} />
      {isBackupOpen
        ? <BackupActions />
        : <Button variant="secondary" label="Back up your log" onPress={() => setIsBackupOpen(true)} />}
    </BlockingScreen>
  )
}
