import Papa from 'papaparse'

import { createBackupFile } from '@/domain/backup/create-backup'
import { createLog } from '@/domain/log/log'
import { completeJob } from '@dev/complete-job'

import { NOW_MS } from './builders'

import type { LogContent } from '@/domain/log/log'

/** Returns each row of a CSV text as an object keyed by header. */
export function parseCsvRows(text: string, delimiter = ',') {
  return Papa.parse<Record<string, string>>(text, { header: true, delimiter, newline: '\r\n', skipEmptyLines: true }).data
}

export function buildBackupText(content: LogContent = {}, createdAt = NOW_MS) {
  return completeJob(createBackupFile(createLog(content), createdAt)).text
}
