import Baby from 'lucide-react-native/icons/baby'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Droplet from 'lucide-react-native/icons/droplet'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Grape from 'lucide-react-native/icons/grape'
import Sprout from 'lucide-react-native/icons/sprout'

import type { ImportSource } from '@/domain/import/import-sources'
import type { Tone } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'

interface SourceAppearance {
  title: string
  /** Says which file to choose. */
  subtitle: string
  icon: LucideIcon
  tone: Tone
}

export const SOURCES: Record<ImportSource['id'], SourceAppearance> = {
  huckleberry: { title: 'Huckleberry', subtitle: 'Its CSV export', icon: Grape, tone: 'deepFreezer' },
  baby_tracker: { title: 'Baby Tracker', subtitle: 'pump.csv from its export', icon: ClipboardList, tone: 'freezer' },
  nara_baby: { title: 'Nara Baby', subtitle: 'Its CSV export', icon: Sprout, tone: 'fridge' },
  baby_buddy: { title: 'Baby Buddy', subtitle: 'Its pumping export', icon: Baby, tone: 'warning' },
  milkwell: { title: 'Milkwell', subtitle: 'An export of pumps', icon: Droplet, tone: 'accent' },
  spreadsheet: { title: 'Your spreadsheet', subtitle: 'Date, Time, and Left and Right or Total', icon: FileSpreadsheet, tone: 'fridge' },
}
