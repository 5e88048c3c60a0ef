import { useFormatter } from './use-formatter'
import { useStores } from './use-stores'
import { useSubmit } from './use-submit'

import type { Bag } from '@/domain/records/bag'

/** Returns the function behind a sheet's "Discard". */
export function useDiscardBags(onSuccess: () => void): (bags: readonly Bag[]) => void {
  const { bagActions } = useStores()
  const { formatCount } = useFormatter()
  const submitForm = useSubmit()

  return (bags) => {
    submitForm(() => bagActions.discardBags(bags.map(bag => bag.id)), `${formatCount(bags.length, 'bag')} discarded`, onSuccess)
  }
}
