import { runInSlices } from '@/stores/run-in-slices'

function* createTimedJob(stepDurationMs: number) {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    jest.advanceTimersByTime(stepDurationMs)
    yield progress
  }
  return 'finished'
}

beforeEach(() => {
  jest.useFakeTimers()
})

describe('runInSlices', () => {
  it('finishes a short job without waiting for a timer', async () => {
    await expect(runInSlices(createTimedJob(1))).resolves.toBe('finished')
  })

  it('reports progress once the job has run for 300 ms', async () => {
    const onProgress = jest.fn()

    void runInSlices(createTimedJob(110), { onProgress })
    await jest.runAllTimersAsync()

    expect(onProgress.mock.calls).toEqual([[0.75], [1]])
  })

  it('resolves with undefined when the signal aborts between slices', async () => {
    const abortController = new AbortController()
    const result = runInSlices(createTimedJob(110), { signal: abortController.signal })

    abortController.abort()
    await jest.runAllTimersAsync()

    await expect(result).resolves.toBeUndefined()
  })
})
