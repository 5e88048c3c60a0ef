import Snowflake from 'lucide-react-native/icons/snowflake'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import type { FreezeProposal } from '@/domain/forecast/stash-forecast'
import type { MoveRequest } from '@/domain/stash/move-bags'
import type { ReactNode } from 'react'

function FreezeButton({ request }: { request: MoveRequest }): ReactNode {
  const { bagActions } = useStores()
  const { formatCount } = useFormatter()
  const submitForm = useSubmit({ bag_expired: 'A bag has just expired. Check the list again.' })

  function handlePress(): void {
    // The screen stays open to show the new forecast.
    submitForm(() => bagActions.moveBags(request), `${formatCount(request.bagIds.length, 'bag')} moved to Freezer`, () => {})
  }

  return <Button size="large" icon={Snowflake} label="Freeze these" onPress={handlePress} />
}

export function FreezeAction({ proposal: { request, endsAt } }: { proposal: FreezeProposal }): ReactNode {
  const { formatCount, formatWeekdayDate } = useFormatter()
  return (
    <>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {`With ${formatCount(request.bagIds.length, 'bag')} frozen, it lasts until ${formatWeekdayDate(endsAt)}.`}
      </Text>
      {/* `useSubmit` saves once per mount, and freezing can delay other bags into a new proposal. */}
      <FreezeButton key={request.bagIds[0]} request={request} />
    </>
  )
}
