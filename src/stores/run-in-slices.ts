import type { Job } from '@/domain/job'

const SLICE_DURATION_MS = 50
const PROGRESS_DELAY_MS = 300

interface SliceOptions {
  /** Called after each slice once the job has run for `PROGRESS_DELAY_MS`, so a short job shows no progress bar. */
  onProgress?: (progress: number) => void
  signal?: AbortSignal
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0))
}

/**
 * Runs `job` in slices, between which the UI renders and handles touches. Resolves with the job's
 * result, or with `undefined` if `options.signal` aborts first.
 */
export function runInSlices<Value>(job: Job<Value>, options?: SliceOptions & { signal?: undefined }): Promise<Value>
export function runInSlices<Value>(job: Job<Value>, options: SliceOptions): Promise<Value | undefined>
export async function runInSlices<Value>(job: Job<Value>, options: SliceOptions = {}): Promise<Value | undefined> {
  const startedAt = performance.now()
  let sliceStartedAt = startedAt

  while (!options.signal?.aborted) {
    const step = job.next()
    if (step.done) {
      return step.value
    }
    if (performance.now() - sliceStartedAt >= SLICE_DURATION_MS) {
      if (performance.now() - startedAt >= PROGRESS_DELAY_MS) {
        options.onProgress?.(step.value)
      }
      await yieldToEventLoop()
      sliceStartedAt = performance.now()
    }
  }
  return undefined
}

/** `runInSlices` for an effect. Returns the function that cancels the job, after which neither listener is called. */
export function startJob<Value>(
  job: Job<Value>,
  { onProgress, onResult }: Pick<SliceOptions, 'onProgress'> & { onResult: (value: Value) => void },
): () => void {
  const abortController = new AbortController()
  const { signal } = abortController
  void runInSlices(job, { signal, onProgress }).then((value) => {
    if (value !== undefined && !signal.aborted) {
      onResult(value)
    }
  })
  return () => abortController.abort()
}
