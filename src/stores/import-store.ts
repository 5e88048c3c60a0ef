import { MAX_IMPORT_BYTE_COUNT, readImportFile } from '@/domain/import/import-file'
import { applyImport, createImportPreview, NO_ANSWERS } from '@/domain/import/import-preview'
import { scaleProgress } from '@/domain/job'

import { runInSlices } from './run-in-slices'
import { createStepController } from './step-store'

import type { CoreStores } from './core-stores'
import type { StepStore } from './step-store'
import type { ImportFile, ImportFileError } from '@/domain/import/import-file'
import type { ImportAnswers, ImportPreview } from '@/domain/import/import-preview'
import type { Job } from '@/domain/job'
import type { TextFile } from '@/domain/text-file'
import type { Files, ReadFileError } from '@/services/files'
import type { Random } from '@/services/random'
import type { WriteResult } from '@/storage/storage'

export interface ImportError extends Omit<ImportFileError, 'code'> {
  code: ImportFileError['code'] | ReadFileError
}

export interface ImportReview {
  file: ImportFile
  answers: ImportAnswers
  /** Null until every question is answered and the rows are parsed. */
  preview: ImportPreview | null
}

type ImportStep
  = | { name: 'idle' | 'picking' | 'reading' }
    | { name: 'reviewing' | 'updating', review: ImportReview }
    | { name: 'failed', error: ImportError }

/** Opens a CSV file, previews its pumps, and adds them once the user confirms. */
export interface ImportStore extends StepStore<ImportStep> {
  pickImportFile: () => Promise<void>
  updateAnswers: (changes: Partial<ImportAnswers>) => Promise<void>
  /** Adds the sessions and tags of `preview` in one undoable transaction. */
  commitImport: (preview: ImportPreview) => WriteResult
  /** Releases the file and aborts any work on it. */
  closeImportFile: () => void
}

const READ_PROGRESS_SHARE = 0.4

export function createImportStore(
  { clockStore, logStore }: CoreStores,
  { files, random }: { files: Pick<Files, 'pickTextFile'>, random: Random },
): ImportStore {
  const { store, enterStep, reportProgress } = createStepController<ImportStep>({ name: 'idle' })

  function* reviewFile(file: ImportFile, answers: ImportAnswers): Job<ImportStep> {
    const context = { nowMs: clockStore.refreshClock(), createId: random.createId }
    const preview = yield* createImportPreview(logStore.getState().log, file, answers, context)
    return { name: 'reviewing', review: { file, answers, preview } }
  }

  function* openFile(textFile: TextFile): Job<ImportStep> {
    const file = yield* scaleProgress(readImportFile(textFile), 0, READ_PROGRESS_SHARE)
    return file.ok
      ? yield* scaleProgress(reviewFile(file.value, NO_ANSWERS), READ_PROGRESS_SHARE, 1)
      : { name: 'failed', error: file.error }
  }

  /** Stays in `step` while `job` computes the next one. */
  async function runStep(step: ImportStep, job: Job<ImportStep>): Promise<void> {
    const signal = enterStep(step)
    const nextStep = await runInSlices(job, { signal, onProgress: reportProgress })
    if (nextStep && !signal.aborted) {
      enterStep(nextStep)
    }
  }

  async function pickImportFile(): Promise<void> {
    if (store.getState().step.name === 'picking') {
      return
    }
    const signal = enterStep({ name: 'picking' })
    const textFile = await files.pickTextFile(MAX_IMPORT_BYTE_COUNT)
    if (signal.aborted) {
      return
    }
    if (textFile.ok) {
      await runStep({ name: 'reading' }, openFile(textFile.value))
    }
    else {
      enterStep(textFile.error === 'cancelled' ? { name: 'idle' } : { name: 'failed', error: { code: textFile.error } })
    }
  }

  async function updateAnswers(changes: Partial<ImportAnswers>): Promise<void> {
    const { step } = store.getState()
    if ('review' in step) {
      const { file } = step.review
      const answers = { ...step.review.answers, ...changes }
      await runStep({ name: 'updating', review: { file, answers, preview: null } }, reviewFile(file, answers))
    }
  }

  return {
    ...store,
    pickImportFile,
    updateAnswers,
    commitImport: preview => logStore.commitChange(log => applyImport(log, preview)),
    closeImportFile: () => void enterStep({ name: 'idle' }),
  }
}
