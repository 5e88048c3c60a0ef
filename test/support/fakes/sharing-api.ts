import { createSharingClient } from '@/api/sharing-api'
import { createFakeSharingServer } from '@dev/fakes/sharing-server'

/** The app's real client, connected to the in-memory `server`. */
export function createTestSharingApi() {
  const server = createFakeSharingServer()
  return { ...createSharingClient({ adapter: server.adapter }), server }
}
