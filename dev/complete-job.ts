import type { Job } from '@/domain/job'

/** Runs `job` to its end without yielding to the event loop. */
export function completeJob<Value>(job: Job<Value>): Value {
  let step = job.next()
  while (!step.done) {
    step = job.next()
  }
  return step.value
}
