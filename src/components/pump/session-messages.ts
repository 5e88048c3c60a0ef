import { MAX_NOTE_LENGTH } from '@/domain/records/session'

export const SESSION_ERROR_MESSAGES = {
  invalid_amount: 'Check the amounts above.',
  invalid_split: 'The bags don’t add up to this pump’s total. Change the split.',
  note_too_long: `Shorten the note to ${MAX_NOTE_LENGTH} characters.`,
  start_in_future: 'The start can’t be in the future.',
  end_before_start: 'The end must be after the start.',
  end_in_future: 'The end can’t be in the future.',
  too_far_ahead: 'A pump can’t be more than 24 hours ahead. Check the date.',
  too_far_back: 'That date is too long ago. Check the year.',
  too_long: 'A pump can’t be longer than 24 hours. Check the end time.',
  pitcher_expired: 'The milk in your pitcher has expired. Discard it to start a new one, or use a bag.',
  too_old_for_pitcher: 'This milk is past the 4-day fridge limit, so it can’t go in the pitcher.',
  milk_expired: 'This milk expired in the pitcher, so it can’t go in a bag.',
  milk_touched: 'This pump’s milk has been moved or fed, so its amount can’t be 0. Delete the pump instead.',
  milk_frozen: 'This milk is frozen, so it can’t go in the pitcher. Thaw it from your stash instead.',
}

export function getSessionErrorMessage(error: keyof typeof SESSION_ERROR_MESSAGES | null): string | null {
  return error && SESSION_ERROR_MESSAGES[error]
}
