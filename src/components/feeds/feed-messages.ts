export const FEED_ERROR_MESSAGES = {
  invalid_amount: 'Check the amount.',
  not_enough_milk: 'There isn’t enough milk there. Lower the amount, or choose another source.',
  fed_in_future: 'A feed can’t be in the future.',
  fed_too_far_back: 'That date is too long ago. Check the year.',
  fed_before_pumped: 'This milk hadn’t been pumped yet at that time.',
  feed_not_found: 'This feed is no longer in your log.',
  bag_not_found: 'That bag is no longer in your stash.',
  bag_expired: 'This milk had expired by the time of the feed.',
  pitcher_expired: 'Your pitcher expired before this feed. Check the time, or choose another source.',
}
