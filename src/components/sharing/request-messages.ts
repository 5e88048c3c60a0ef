import type { RequestError } from '@/domain/sharing/request-error'

const SERVER_FAILURE_MESSAGE = 'Sharing isn’t responding.'

export const REQUEST_ERROR_MESSAGES: Record<RequestError['kind'], string> = {
  unreachable: 'You’re offline.',
  // `updatedAt` is the only field of a request that can be out of the server's range.
  invalid: 'Check this phone’s date and time.',
  rate_limited: 'Sharing is busy right now.',
  storage_failed: 'This phone’s storage is full or unavailable.',
  not_found: SERVER_FAILURE_MESSAGE,
  server_failed: SERVER_FAILURE_MESSAGE,
  unauthorized: SERVER_FAILURE_MESSAGE,
}
