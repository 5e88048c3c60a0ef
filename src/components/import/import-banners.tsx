import Columns3 from 'lucide-react-native/icons/columns-3'
import Lock from 'lucide-react-native/icons/lock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { Banner } from '@/components/ui/banner'
import { FREE_HISTORY_DAYS, getFirstVisibleDay } from '@/domain/limits'
import { useToday } from '@/hooks/use-clock'
import { useDevice } from '@/hooks/use-device'
import { useFormatter } from '@/hooks/use-formatter'

import { describeWarning } from './import-messages'

import type { Header } from '@/domain/import/header'
import type { ImportPreview } from '@/domain/import/import-preview'
import type { ReactNode } from 'react'

export function ImportBanners({ header, preview: { range, warnings } }: { header: Header, preview: ImportPreview }): ReactNode {
  const formatter = useFormatter()
  const firstVisibleDay = getFirstVisibleDay(useToday(), useDevice().isPremium)
  const hasHiddenDays = range !== null && firstVisibleDay !== null && range.firstDay < firstVisibleDay
  return (
    <>
      {warnings.map(warning => (
        <Banner key={warning.code} icon={TriangleAlert} tone="warning" message={describeWarning(warning, formatter)} />
      ))}
      {header.source.id === 'spreadsheet' && header.ignoredColumnTitles.length > 0 && (
        <Banner icon={Columns3} message={`Columns left out: ${header.ignoredColumnTitles.join(', ')}`} />
      )}
      {hasHiddenDays && (
        <Banner
          icon={Lock}
          tone="accent"
          message={`The free version shows the last ${FREE_HISTORY_DAYS} days. Older pumps are still saved, and are in every export and backup.`}
        />
      )}
    </>
  )
}
