import { router } from 'expo-router'
import { useState } from 'react'

import { FileHeading } from '@/components/export/file-heading'
import { JobStatus } from '@/components/export/job-status'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { ChooseFileButton } from './choose-file-button'
import { ImportBanners } from './import-banners'
import { ImportQuestions } from './import-questions'
import { PumpSummary } from './pump-summary'
import { SkippedRowsScreen, SkippedRowsSection } from './skipped-rows'
import { SOURCES } from './sources'

import type { ImportPreview, SkipCategory } from '@/domain/import/import-preview'
import type { ImportReview } from '@/stores/import-store'
import type { ReactNode } from 'react'

interface ReviewScreenProps {
  review: ImportReview
  /** The preview is being computed for a changed answer. */
  isUpdating: boolean
  progress: number | null
}

function ReviewAction({ preview }: Pick<ImportReview, 'preview'>): ReactNode {
  const { importStore } = useStores()
  const { formatCount } = useFormatter()
  const submitForm = useSubmit()
  const countText = preview ? formatCount(preview.sessions.length, 'pump') : 'pumps'
  const invalidRowCount = preview?.skippedRows.invalid.length ?? 0

  function handleImport(): void {
    if (preview) {
      submitForm(() => importStore.commitImport(preview), `Imported ${countText}`, () => router.dismissTo('/history'))
    }
  }

  if (preview?.sessions.length === 0) {
    return <ChooseFileButton label="Choose another file" />
  }
  return (
    <>
      {/* The list of these rows can be scrolled out of view. */}
      {invalidRowCount > 0 && (
        <Text variant="caption" weight="medium" color="warning" align="center">
          {`${formatCount(invalidRowCount, 'problem row')} will be skipped`}
        </Text>
      )}
      <Button size="large" label={`Import ${countText}`} isDisabled={!preview} onPress={handleImport} />
    </>
  )
}

function NoNewPumps({ skippedRows }: Pick<ImportPreview, 'skippedRows'>): ReactNode {
  return skippedRows.duplicate.length > 0
    ? <EmptyState container="bottle" title="Nothing new to import" message="Your log already has these pumps." />
    : <EmptyState container="bottle" tone="warning" title="No pumps could be read" message="The rows below say why." />
}

/** Shows what a file adds and what it skips, after any questions about it. */
export function ReviewScreen({ review, isUpdating, progress }: ReviewScreenProps): ReactNode {
  const { importStore } = useStores()
  const [openCategory, setOpenCategory] = useState<SkipCategory | null>(null)
  const { file, preview } = review

  if (preview && openCategory) {
    return <SkippedRowsScreen skippedRows={preview.skippedRows} category={openCategory} onClose={() => setOpenCategory(null)} />
  }
  return (
    <Screen title="Preview" navigation="close" onNavigate={importStore.closeImportFile} footer={<ReviewAction preview={preview} />}>
      <Card><FileHeading {...SOURCES[file.header.source.id]} subtitle={file.name} /></Card>
      <ImportQuestions review={review} />
      {isUpdating && <JobStatus label="Reading the file" progress={progress} />}
      {preview && (
        <>
          {preview.range
            ? <PumpSummary preview={preview} range={preview.range} />
            : <NoNewPumps skippedRows={preview.skippedRows} />}
          <ImportBanners header={file.header} preview={preview} />
          <SkippedRowsSection skippedRows={preview.skippedRows} onOpenCategory={setOpenCategory} />
        </>
      )}
    </Screen>
  )
}
