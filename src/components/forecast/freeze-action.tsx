import Snowflake from 'lucide-react-native/icons/snowflake'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { createFreezeRequest } from '@/domain/forecast/stash-forecast'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import type { FreezeProposal } from '@/domain/forecast/stash-forecast'
import type { ReactNode } from 'react'

export function FreezeAction({ proposal }: { proposal: FreezeProposal }): ReactNode {
  const { bagActions } = useStores()
  const { formatCount, formatDate } = useFormatter()
  const submitForm = useSubmit({ bag_expired: 'A bag has just expired. Check the list again.' })
  const bagCountText = formatCount(proposal.bags.length, 'bag')

  function handlePress(): void {
    // The screen stays open to show the new forecast.
    submitForm(() => bagActions.moveBags(createFreezeRequest(proposal)), `${bagCountText} moved to Freezer`, () => {})
  }

  return (
    <>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {`With ${bagCountText} frozen, it lasts until ${formatDate(proposal.endsAt)}.`}
      </Text>
      <Button size="large" icon={Snowflake} label="Freeze these" onPress={handlePress} />
    </>
  )
}
