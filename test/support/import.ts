import { readFileSync } from 'node:fs'

import { readImportFile } from '@/domain/import/import-file'
import { applyImport, createImportPreview, NO_ANSWERS } from '@/domain/import/import-preview'
import { EMPTY_LOG } from '@/domain/log/log'
import { completeJob } from '@dev/complete-job'

import { buildContext, unwrapResult } from './builders'

export function readImportFixture(name: string) {
  return readFileSync(`test/fixtures/import/${name}.csv`, 'utf8')
}

export function readCsvText(text: string, name = 'pumps.csv') {
  return completeJob(readImportFile({ name, text }))
}

export function previewImport(text: string, { log = EMPTY_LOG, answers = {} } = {}) {
  return completeJob(createImportPreview(log, unwrapResult(readCsvText(text)), { ...NO_ANSWERS, ...answers }, buildContext()))
}

export function importText(text: string, log = EMPTY_LOG) {
  return applyImport(log, previewImport(text, { log }))
}
