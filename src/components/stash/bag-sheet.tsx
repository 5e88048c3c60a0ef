import { router } from 'expo-router'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Milk from 'lucide-react-native/icons/milk'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { UnpackButton } from '@/components/daycare/unpack-button'
import { FEED_ERROR_MESSAGES } from '@/components/feeds/feed-messages'
import { Button } from '@/components/ui/button'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { Row } from '@/components/ui/row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { isExpired } from '@/domain/stash/expiry'
import { useNowMs } from '@/hooks/use-clock'
import { useDiscardBags } from '@/hooks/use-discard-bags'
import { useFeedBags } from '@/hooks/use-feed-bags'
import { useFormatter } from '@/hooks/use-formatter'

import { describePumpTime } from './bag-messages'
import { ExpiryBanner } from './expiry-banner'
import { FedControls } from './fed-controls'
import { LOCATIONS } from './locations'
import { MoveSheet } from './move-sheet'

import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  labels: { flex: 1 },
})

function BagHeading({ bag }: { bag: Bag }): ReactNode {
  const formatter = useFormatter()
  const nowMs = useNowMs()
  return (
    <Row gap="lg">
      <MilkDrawing container="bag" tone={LOCATIONS[bag.location].tone} volumeMl={bag.remainingMl} height={60} />
      <View style={styles.labels}>
        <Text role="heading" variant="metricValue">{formatter.formatVolume(bag.remainingMl)}</Text>
        <Text variant="bodySmall" color="textSecondary">{`Pumped ${describePumpTime(bag.pumpedAt, nowMs, formatter)}`}</Text>
        {bag.label !== '' && <Text variant="bodySmall" color="textSecondary">{bag.label}</Text>}
      </View>
    </Row>
  )
}

export function BagSheet({ bag, onClose }: { bag: Bag, onClose: () => void }): ReactNode {
  const feedBags = useFeedBags(onClose, FEED_ERROR_MESSAGES)
  const discardBags = useDiscardBags(onClose)
  const hasExpired = isExpired(bag, useNowMs())
  const [openSheet, setOpenSheet] = useState<'move' | 'fed' | null>(null)
  const isPacked = bag.state === 'packed'

  function openRoute(pathname: '/bag' | '/feed'): void {
    onClose()
    router.navigate({ pathname, params: { bagId: bag.id } })
  }

  const primaryActions = isPacked
    ? <FedControls bags={[bag]} onDone={onClose}><UnpackButton bags={[bag]} onDone={onClose} /></FedControls>
    : (
        <Row gap="sm">
          <Button variant="secondary" label="Use part" grow={1} onPress={() => openRoute('/feed')} />
          <Button label="Use all" grow={1} onPress={() => feedBags([bag])} />
        </Row>
      )

  return (
    <Sheet onClose={onClose}>
      <BagHeading bag={bag} />
      <ExpiryBanner bag={bag} />
      {!hasExpired && primaryActions}
      <ListGroup>
        {hasExpired && <ListRow icon={Milk} tone="accent" title="Fed before it expired" onPress={() => setOpenSheet('fed')} />}
        {!hasExpired && isPacked && <ListRow icon={Milk} tone="accent" title="Use part" onPress={() => openRoute('/feed')} />}
        <ListRow
          icon={ArrowLeftRight}
          tone="freezer"
          title={hasExpired ? 'Moved before it expired' : 'Move'}
          onPress={() => setOpenSheet('move')}
        />
        <ListRow icon={Pencil} title="Edit" onPress={() => openRoute('/bag')} />
        <ListRow icon={Trash} tone="danger" title="Discard" trailing={false} onPress={() => discardBags([bag])} />
      </ListGroup>
      {openSheet === 'move' && <MoveSheet bags={[bag]} onDone={onClose} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'fed' && (
        <Sheet title="When was it fed?" message="This logs the whole bag as a feed." onClose={() => setOpenSheet(null)}>
          <FedControls bags={[bag]} onDone={onClose} />
        </Sheet>
      )}
    </Sheet>
  )
}
