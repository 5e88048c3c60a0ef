import { sumRemainingMl } from '@/domain/stash/stash-totals'

import { useFormatter } from './use-formatter'
import { useStores } from './use-stores'
import { useSubmit } from './use-submit'

import type { FeedWholeBagsError } from '@/domain/feeds/feed-whole-bags'
import type { Bag } from '@/domain/records/bag'

type FeedBags = (bags: readonly Bag[], fedAt?: number) => FeedWholeBagsError | 'write_failed' | null

/** Returns the function behind "Use all" and "Fed". With `errorMessages`, a failure shows a toast. */
export function useFeedBags(onSuccess: () => void, errorMessages?: Record<FeedWholeBagsError, string>): FeedBags {
  const { feedActions } = useStores()
  const { formatVolume } = useFormatter()
  const submitForm = useSubmit(errorMessages)

  return (bags, fedAt) => {
    const bagIds = bags.map(bag => bag.id)
    return submitForm(() => feedActions.feedWholeBags(bagIds, fedAt), `${formatVolume(sumRemainingMl(bags))} logged as fed`, onSuccess)
  }
}
