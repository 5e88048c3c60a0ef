import type { Job } from '@/domain/job'

const ROWS_PER_STEP = 200

/** Passes each row to `onRow` in a job that can be suspended. */
export function* visitRows<Row>(rows: readonly Row[], onRow: (row: Row) => void): Job<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STEP) {
    yield startIndex / rows.length
    rows.slice(startIndex, startIndex + ROWS_PER_STEP).forEach(row => onRow(row))
  }
}
