import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Info from 'lucide-react-native/icons/info'
import Share from 'lucide-react-native/icons/share'
import { useEffect, useState } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useStore } from 'zustand'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'

import type { DeliveryError, DeliveryMethod, DeliveryResult, FileDeliveryStore } from '@/stores/file-delivery-store'
import type { ComponentProps, ReactNode } from 'react'

interface FileActionsProps {
  shareLabel: string
  deliveryStore: FileDeliveryStore
  onDeliver: (method: DeliveryMethod) => Promise<DeliveryResult>
}

type Notice = Pick<ComponentProps<typeof Banner>, 'icon' | 'tone' | 'message'>

const SUCCESS_NOTICES: Record<DeliveryMethod, Notice> = {
  // The share sheet reports the same result whether or not the user sent the file.
  share: { icon: Info, message: 'If you chose an app, check there that the file arrived.' },
  save: { icon: CircleCheck, tone: 'success', message: 'Saved to the folder you chose.' },
}

const ERROR_NOTICES: Record<DeliveryError, Notice | null> = {
  already_running: null,
  cancelled: { icon: Info, message: 'Cancelled. No file was made.' },
  disk_full: { icon: HardDrive, tone: 'danger', message: 'Your phone is out of space. Free some up, then try again.' },
  write_failed: { icon: CircleAlert, tone: 'danger', message: 'Couldn’t write the file. Try again, or save it to another folder.' },
  sharing_unavailable: { icon: CircleAlert, tone: 'warning', message: 'Sharing isn’t available on this phone. Save the file to a folder instead.' },
}

/** Shares or saves a file, and shows the progress and the outcome. Unmounting cancels a file that is being built. */
export function FileActions({ shareLabel, deliveryStore, onDeliver }: FileActionsProps): ReactNode {
  const { activeMethod, progress } = useStore(deliveryStore)
  const [notice, setNotice] = useState<Notice | null>(null)

  useEffect(() => deliveryStore.cancelDelivery, [deliveryStore])

  async function handleDeliver(method: DeliveryMethod): Promise<void> {
    setNotice(null)
    const result = await onDeliver(method)
    const nextNotice = result.ok ? SUCCESS_NOTICES[method] : ERROR_NOTICES[result.error]
    if (nextNotice) {
      setNotice(nextNotice)
      AccessibilityInfo.announceForAccessibility(nextNotice.message)
    }
  }

  if (progress !== null) {
    return (
      <Card>
        <ProgressBar label="Preparing your file" progress={progress} />
        <Button label="Cancel" variant="secondary" size="small" onPress={deliveryStore.cancelDelivery} />
      </Card>
    )
  }
  return (
    <>
      {notice && <Banner {...notice} onDismiss={() => setNotice(null)} />}
      <View>
        <Button
          size="large"
          icon={Share}
          label={shareLabel}
          isLoading={activeMethod === 'share'}
          isDisabled={activeMethod !== null}
          onPress={() => void handleDeliver('share')}
        />
        <Button
          variant="text"
          size="small"
          label="Save to a folder"
          isLoading={activeMethod === 'save'}
          isDisabled={activeMethod !== null}
          onPress={() => void handleDeliver('save')}
        />
      </View>
    </>
  )
}
