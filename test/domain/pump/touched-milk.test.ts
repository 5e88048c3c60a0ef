import { createLog } from '@/domain/log/log'
import { saveSessionEdit } from '@/domain/pump/edit-session'
import { createSessionForm } from '@/domain/pump/session-form'
import { buildBag, buildContext, buildPitcher, buildSession } from '@test/support/builders'
import { addFeed } from '@test/support/feed-builders'

describe.each([
  { destination: 'bag', source: 'stash', content: { bags: [buildBag({ volumeMl: 100, sourceSessionId: 'session' })] } },
  { destination: 'pitcher', source: 'pitcher', content: { pitcher: buildPitcher([{ volumeMl: 100, sessionId: 'session' }]) } },
] as const)('editing a session after a feed from its $destination', ({ destination, source, content }) => {
  function editLeftAmount(leftAmount: number) {
    const session = buildSession({ id: 'session', destination, leftMl: 100, rightMl: 0 })
    const log = addFeed(createLog({ ...content, sessions: [session] }), { source })
    return { log, result: saveSessionEdit(log, { ...createSessionForm(session, []), leftAmount }, buildContext()) }
  }

  it('leaves the stored milk as it is', () => {
    const { log, result } = editLeftAmount(200)

    expect(result).toMatchObject({ ok: true, value: { bags: log.bags, pitcher: log.pitcher } })
  })

  it('refuses a total of 0 ml', () => {
    expect(editLeftAmount(0).result).toEqual({ ok: false, error: 'milk_touched' })
  })
})
