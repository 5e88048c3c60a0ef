import Backpack from 'lucide-react-native/icons/backpack'

import { DaycareEmptyState } from '@/components/daycare/daycare-empty-state'
import { PackingSummaryBanner } from '@/components/daycare/packing-summary-banner'
import { ProposalList } from '@/components/daycare/proposal-list'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { useDaycareProposal } from '@/hooks/use-daycare-proposal'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import type { ReactNode } from 'react'

export default function DaycareRoute(): ReactNode {
  const { bagActions } = useStores()
  const { formatCount } = useFormatter()
  const submitForm = useSubmit({ bag_expired: 'A bag has just expired. Check the list again.' })
  const proposal = useDaycareProposal()
  const { summary, request, isTargetValid } = proposal

  function handleConfirm(): void {
    submitForm(() => bagActions.packBags(request), `${formatCount(summary.bagCount, 'bag')} packed for daycare`)
  }

  if (proposal.bags.length === 0) {
    return <Screen title="Pack for daycare" navigation="close"><DaycareEmptyState /></Screen>
  }
  const isDisabled = summary.bagCount === 0 || !isTargetValid
  const footer = (
    <>
      <PackingSummaryBanner summary={summary} />
      <Button size="large" icon={Backpack} label="Confirm" isDisabled={isDisabled} onPress={handleConfirm} />
    </>
  )
  return <Screen title="Pack for daycare" navigation="close" hasList footer={footer}><ProposalList proposal={proposal} /></Screen>
}
