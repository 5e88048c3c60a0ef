import { useState } from 'react'

/** Returns the latest non-null `value`, so that a screen keeps its content while it animates out. */
export function useRetainedValue<Value>(value: Value | null): Value | null {
  const [retainedValue, setRetainedValue] = useState(value)
  if (value !== null && value !== retainedValue) {
    setRetainedValue(value)
  }
  return value ?? retainedValue
}
