import { MAX_IMPORT_MEGABYTES } from '@/domain/import/import-file'
import { MAX_TAG_LENGTH } from '@/domain/records/day-tag'
import { MAX_NOTE_LENGTH } from '@/domain/records/session'

import type { Formatter } from '@/domain/format/formatter'
import type { ImportPreview } from '@/domain/import/import-preview'
import type { RowWarning, SkipReason } from '@/domain/import/import-row'
import type { ImportError } from '@/stores/import-store'

const MAX_QUOTED_LENGTH = 40
const TEXT_FILE_ADVICE = 'If it’s a zip file, unzip it first. If it’s a workbook or a sheet, save it as “CSV UTF-8”.'

const WARNING_MESSAGES: Record<RowWarning, string> = {
  inherited_date: 'no date, so the date above it is used.',
  invalid_duration: 'the duration or end time can’t be used, so the pump is added without one.',
  different_day: 'counts towards another day than in the file. To match it, change “Day starts at” in Settings.',
  undecoded_text: 'some letters in the note or tags can’t be read. To keep them, save the file as “CSV UTF-8”.',
}

function quoteCell(cellText = ''): string {
  return `“${cellText.slice(0, MAX_QUOTED_LENGTH)}${cellText.length > MAX_QUOTED_LENGTH ? '…' : ''}”`
}

export function describeImportError({ code, lineNumber, columnTitle }: ImportError): { title: string, message: string } {
  const texts: Record<ImportError['code'], [title: string, message: string]> = {
    empty_file: ['This file is empty', 'Export it again, or download it to this phone first.'],
    zip_file: ['This is a zip file', 'Unzip it in your Files app, then choose the CSV file with your pumps.'],
    workbook: ['This is a workbook, not a CSV file', 'Open it in your spreadsheet app and save it as “CSV UTF-8”.'],
    not_text: ['This file isn’t UTF-8 text', TEXT_FILE_ADVICE],
    // iOS refuses to read a binary file, where Android returns replacement characters.
    read_failed: ['Couldn’t read this file as text', `${TEXT_FILE_ADVICE} Check that it has finished downloading.`],
    too_large: [`This file is over ${MAX_IMPORT_MEGABYTES} MB`, 'Export only your pumps, or a shorter range of dates.'],
    backup_file: ['This is a Milkwell backup', 'To restore it, open “Backup and restore” in Settings.'],
    no_header: ['No pump columns found', 'The file needs a row of column names: Date, Time, and Left and Right or Total.'],
    other_records: ['This file holds feeds or bags', 'Only pumps can be imported. Choose the export with your pumps.'],
    duplicate_column: [`Two columns are called ${quoteCell(columnTitle)}`, 'Rename the one that Milkwell should leave out.'],
    unbalanced_quote: [
      `Line ${lineNumber} has a stray quotation mark`,
      'The rows after it can’t be told apart. Remove the mark, or export the file again.',
    ],
    no_rows: ['No pumps in this file', 'It has column names, but no rows below them.'],
    no_pump_type: ['No pumps in this file', `No row says “Pump” in the ${quoteCell(columnTitle)} column.`],
  }
  const [title, message] = texts[code]
  return { title, message }
}

export function describeSkipReason({ code, cellText }: SkipReason): string {
  const cell = quoteCell(cellText)
  const messages: Record<SkipReason['code'], string> = {
    other_activity: cellText ? `${cell} isn’t a pump` : 'Not marked as a pump',
    duplicate: 'Already in your log',
    same_start: 'Already in your log, with another amount',
    extra_cells: 'More cells than the file has columns',
    missing_date: 'No date',
    missing_time: 'No start time',
    missing_meridiem: `${cell} needs AM or PM`,
    invalid_date: `${cell} isn’t a date with a day, month and year`,
    invalid_start: `Can’t read ${cell} as a date or time`,
    invalid_time_zone: `Can’t read ${cell} as a time zone`,
    too_far_ahead: 'The date is in the future',
    too_far_back: 'The date is too long ago',
    missing_amount: 'No amount',
    invalid_amount: `Can’t read ${cell} as ml or oz`,
    amount_too_large: `${cell} is too much for one pump`,
    total_mismatch: `Left and right don’t add up to ${cell}`,
    note_too_long: `The note is over ${MAX_NOTE_LENGTH} characters`,
    tag_too_long: `The tag ${cell} is over ${MAX_TAG_LENGTH} characters`,
  }
  return messages[code]
}

export function describeWarning({ code, lineNumbers }: ImportPreview['warnings'][number], { formatNumber }: Formatter): string {
  const otherLinesText = lineNumbers.length > 1 ? ` and ${formatNumber(lineNumbers.length - 1)} more` : ''
  return `Line ${lineNumbers[0]}${otherLinesText}: ${WARNING_MESSAGES[code]}`
}
