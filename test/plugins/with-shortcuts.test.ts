import { addReplayGuard } from '../../plugins/with-shortcuts'

const MAIN_ACTIVITY_SOURCE = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`

describe('addReplayGuard', () => {
  it('removes a replayed link before super.onCreate reads it', () => {
    expect(addReplayGuard(MAIN_ACTIVITY_SOURCE)).toMatch(/removeReplayedLink\(intent, savedInstanceState\).*super\.onCreate/s)
  })

  it('is idempotent', () => {
    const guardedSource = addReplayGuard(MAIN_ACTIVITY_SOURCE)

    expect(addReplayGuard(guardedSource)).toBe(guardedSource)
  })

  it('throws if the source has no super.onCreate call', () => {
    expect(() => addReplayGuard('class MainActivity : ReactActivity()')).toThrow('Failed to match')
  })
})
