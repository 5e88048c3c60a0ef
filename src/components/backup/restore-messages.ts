import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backup-format'

import type { RestoreError } from '@/stores/restore-store'

interface ErrorText {
  title: string
  message: string
}

const SECTION_NAMES: Partial<Record<PropertyKey, string>> = {
  sessions: 'pump',
  feeds: 'feed',
  bags: 'bag',
  dayTags: 'tagged day',
  pitcher: 'the pitcher',
  reminder: 'the reminders',
  settings: 'the settings',
}

/** Names a position in a backup: "pump 13 (leftMl)", "the settings (unit)", "the file (createdAt)". */
function describePath(path: readonly PropertyKey[]): string {
  const [sectionKey = '', index] = path
  const sectionName = path.length > 1 ? SECTION_NAMES[sectionKey] : 'the file'
  const fieldKey = path.at(-1)
  return [sectionName, typeof index === 'number' && index + 1, typeof fieldKey === 'string' && `(${fieldKey})`]
    .filter(Boolean)
    .join(' ')
}

export function describeRestoreError({ code, path = [] }: RestoreError): ErrorText {
  const texts: Record<RestoreError['code'], ErrorText> = {
    empty_file: { title: 'This file is empty', message: 'If it’s in cloud storage, download it to this phone first.' },
    truncated_file: { title: 'This file is incomplete or damaged', message: 'It was cut off or edited. Download or copy it again.' },
    foreign_file: {
      title: 'This isn’t a Milkwell backup',
      message: 'Look for a .json file whose name starts with “milkwell-backup”.',
    },
    newer_version: { title: 'This backup is from a newer version of Milkwell', message: 'Update the app to restore it.' },
    invalid_value: { title: 'This backup is damaged', message: `A value is missing or impossible in ${describePath(path)}.` },
    duplicate_record: { title: 'This backup is damaged', message: `It holds ${describePath(path)} twice.` },
    too_large: {
      title: 'This file is too large',
      message: `Milkwell restores files of up to ${MAX_BACKUP_MEGABYTES} MB. Check that you chose the right one.`,
    },
    read_failed: {
      title: 'Couldn’t read this file',
      message: 'Check that it’s a .json backup and that it has finished downloading.',
    },
    disk_full: {
      title: 'Your phone is out of space',
      message: 'Milkwell needs room to keep a copy of your current log first. Free some up, then try again.',
    },
    write_failed: { title: 'Couldn’t restore the backup', message: 'Check that your phone has free space, then try again.' },
  }
  return texts[code]
}
