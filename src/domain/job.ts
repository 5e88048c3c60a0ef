/**
 * A long computation that can be suspended. It yields its completed fraction, from 0 to 1, after
 * each short step, such as one month of records, and returns its result.
 */
export type Job<Value> = Generator<number, Value, void>
