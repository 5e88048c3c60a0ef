import { useEffect } from 'react'
import { useStore } from 'zustand'

import { JobStatus } from '@/components/export/job-status'
import { ChooseFileButton } from '@/components/import/choose-file-button'
import { describeImportError } from '@/components/import/import-messages'
import { ImportOverview } from '@/components/import/import-overview'
import { ReviewScreen } from '@/components/import/review-screen'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export default function ImportRoute(): ReactNode {
  const { importStore } = useStores()
  const { step, progress } = useStore(importStore)

  useEffect(() => importStore.closeImportFile, [importStore])

  if ('review' in step) {
    return <ReviewScreen review={step.review} isUpdating={step.name === 'updating'} progress={progress} />
  }
  if (step.name === 'idle' || step.name === 'picking') {
    return <ImportOverview />
  }
  return (
    <Screen
      title="Import pumps"
      navigation="close"
      onNavigate={importStore.closeImportFile}
      footer={step.name === 'failed'
        ? <ChooseFileButton label="Choose another file" />
        : <JobStatus label="Reading the file" progress={progress ?? 0} />}
    >
      {step.name === 'failed'
        ? <EmptyState container="bottle" tone="warning" {...describeImportError(step.error)} />
        : <EmptyState container="bottle" title="Finding your pumps" message="Nothing is added until you’ve seen the preview." />}
    </Screen>
  )
}
