export const PORTION_ERROR_MESSAGES = {
  invalid_amount: 'Check the bag size.',
  not_enough_milk: 'That’s more than the pitcher holds. Use fewer or smaller bags.',
  remainder_too_large: 'The rest is too much for one bag. Add more bags.',
  pitcher_empty: 'Your pitcher is empty.',
  pitcher_expired: 'The milk in your pitcher has expired, so it can’t go in bags.',
}
