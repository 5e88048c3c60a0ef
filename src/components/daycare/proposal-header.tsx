import Clock from 'lucide-react-native/icons/clock'
import { StyleSheet, View } from 'react-native'

import { FridgeFirstRow } from '@/components/feeds/fridge-first-row'
import { SkippedBagBanner } from '@/components/feeds/skipped-bag-banner'
import { Banner } from '@/components/ui/banner'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { Section } from '@/components/ui/section'
import { SwitchRow } from '@/components/ui/switch-row'
import { VolumeInput } from '@/components/ui/volume-input'
import { getVolumeRangeMessage } from '@/components/ui/volume-range-message'
import { hasFridgeAndFrozenBags } from '@/domain/feeds/draw-order'
import { DAILY_VOLUME_RANGE } from '@/domain/records/settings'
import { findFirstToExpire } from '@/domain/stash/expiry'
import { useFormatter } from '@/hooks/use-formatter'
import { CARD_GAP, spacing } from '@/theme/layout'

import { PackedBanner } from './packed-banner'

import type { Bag } from '@/domain/records/bag'
import type { DaycareProposal } from '@/hooks/use-daycare-proposal'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: spacing.sm },
})

function ExpiringBagsBanner({ bags }: { bags: readonly Bag[] }): ReactNode {
  const { formatCount, formatInlineDateTime } = useFormatter()
  const firstBag = findFirstToExpire(bags)
  if (!firstBag) {
    return null
  }
  const expiryText = formatInlineDateTime(firstBag.expiresAt)
  const haveSameExpiry = bags.every(bag => bag.expiresAt === firstBag.expiresAt)
  const deadlineText = haveSameExpiry ? `by ${expiryText}` : `within 24 hours, the first by ${expiryText}`
  return <Banner icon={Clock} tone="warning" message={`Use ${formatCount(bags.length, 'bag')} ${deadlineText}`} />
}

/** The target, the options and the warnings above the proposed bags. */
export function ProposalHeader({ proposal }: { proposal: DaycareProposal }): ReactNode {
  const formatter = useFormatter()
  const { bags, summary, skippedExpiringBag, isTargetValid, request } = proposal
  const offersFridgeFirst = hasFridgeAndFrozenBags(bags)
  const frozenCountText = formatter.formatCount(summary.frozenBagCount, 'bag')

  return (
    <View style={styles.header}>
      <PackedBanner />
      <VolumeInput
        label="Volume"
        caption="Target"
        value={proposal.target}
        maxMl={DAILY_VOLUME_RANGE.maxMl}
        isInvalid={!isTargetValid}
        onChange={proposal.setTarget}
      />
      <FieldError message={isTargetValid ? null : getVolumeRangeMessage(DAILY_VOLUME_RANGE, formatter)} />
      <ExpiringBagsBanner bags={summary.expiringBags} />
      {skippedExpiringBag && (
        <SkippedBagBanner bag={skippedExpiringBag} actionLabel="Pack it" onSelect={() => proposal.packBagFirst(skippedExpiringBag)} />
      )}
      {(offersFridgeFirst || summary.frozenBagCount > 0) && (
        <ListGroup>
          {offersFridgeFirst && <FridgeFirstRow />}
          {summary.frozenBagCount > 0 && (
            <SwitchRow
              title="Stays frozen"
              subtitle={request.staysFrozen ? `${frozenCountText} won’t be thawed` : `Otherwise ${frozenCountText} will thaw`}
              isOn={request.staysFrozen}
              onChange={proposal.setStaysFrozen}
            />
          )}
        </ListGroup>
      )}
      <Section title="Oldest bags first" />
    </View>
  )
}
