export interface Success<Value> {
  ok: true
  value: Value
}

export interface Failure<Reason> {
  ok: false
  error: Reason
}

/** The outcome of an operation that user input or the phone can make fail. */
export type Result<Value, Reason> = Success<Value> | Failure<Reason>

export function createSuccess<Value>(value: Value): Success<Value> {
  return { ok: true, value }
}

export function createFailure<const Reason>(error: Reason): Failure<Reason> {
  return { ok: false, error }
}
