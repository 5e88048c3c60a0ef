/**
 * A long computation that can be suspended. It yields its completed fraction, from 0 to 1, after
 * each short step, such as one month of records, and returns its result.
 */
export type Job<Value> = Generator<number, Value, void>

/** Makes `job` the part of a larger job that runs from `startProgress` to `endProgress`. */
export function* scaleProgress<Value>(job: Job<Value>, startProgress: number, endProgress: number): Job<Value> {
  let step = job.next()
  while (!step.done) {
    yield startProgress + step.value * (endProgress - startProgress)
    step = job.next()
  }
  return step.value
}
