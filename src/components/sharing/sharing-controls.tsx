import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'

import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { IntroCard } from '@/components/ui/intro-card'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { useSharingStatus, useStartSharing } from '@/hooks/use-sharing'
import { useStores } from '@/hooks/use-stores'

import { ShareCodeCard } from './share-code-card'
import { SharedFields } from './shared-fields'
import { SharingSwitch } from './sharing-switch'
import { UploadBanner } from './upload-banner'

import type { ReactNode } from 'react'

export function SharingControls(): ReactNode {
  const { sharingStore } = useStores()
  const { code, isUnauthorized } = useSharingStatus()
  const startSharing = useStartSharing()
  const [openSheet, setOpenSheet] = useState<'regenerate' | 'stop' | null>(null)

  return (
    <>
      <UploadBanner />
      <SharingSwitch onSwitchOff={() => setOpenSheet('stop')} />
      {code === null && (
        <IntroCard
          title="One code, no account"
          message="Your partner enters your code in Milkwell on their phone, for free."
        />
      )}
      {code !== null && !isUnauthorized && <ShareCodeCard code={code} />}
      <SharedFields />
      {code !== null && (
        <ListGroup>
          {!isUnauthorized && (
            <ListRow
              icon={RefreshCw}
              title="Regenerate code"
              subtitle="The old code stops working"
              trailing={false}
              onPress={() => setOpenSheet('regenerate')}
            />
          )}
          <ListRow icon={X} tone="danger" title="Stop sharing" trailing={false} onPress={() => setOpenSheet('stop')} />
        </ListGroup>
      )}
      {openSheet === 'regenerate' && (
        <ConfirmSheet
          icon={RefreshCw}
          tone="accent"
          title="Regenerate code?"
          message="Anyone with the old code loses access. You’ll need to send your partner the new one."
          confirmLabel="Get a new code"
          onConfirm={startSharing}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'stop' && (
        <ConfirmSheet
          icon={X}
          tone="danger"
          title="Stop sharing?"
          message="The code stops working and your shared totals are erased from the server. Your log stays as it is."
          confirmLabel="Yes, stop sharing"
          cancelLabel="Keep sharing"
          onConfirm={sharingStore.stopSharing}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  )
}
