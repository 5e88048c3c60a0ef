import { Card } from '@/components/ui/card'
import { LoadingState } from '@/components/ui/loading-state'
import { ProgressBar } from '@/components/ui/progress-bar'

import type { ReactNode } from 'react'

/** Shows a spinner until a job has run long enough to report `progress`. */
export function JobStatus({ label, progress }: { label: string, progress: number | null }): ReactNode {
  return progress === null ? <LoadingState message={label} /> : <Card><ProgressBar label={label} progress={progress} /></Card>
}
