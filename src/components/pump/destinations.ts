import Beaker from 'lucide-react-native/icons/beaker'
import Milk from 'lucide-react-native/icons/milk'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Trash from 'lucide-react-native/icons/trash'

import type { TileOption } from '@/components/ui/option-tiles'
import type { Destination } from '@/domain/records/session'
import type { Tone } from '@/theme/colors'

export const DESTINATIONS: Record<Destination, TileOption<Destination> & { tone: Tone }> = {
  bag: { value: 'bag', label: 'New bag', icon: Snowflake, tone: 'freezer' },
  pitcher: { value: 'pitcher', label: 'Pitcher', icon: Beaker, tone: 'fridge' },
  fresh: { value: 'fresh', label: 'Fed fresh', icon: Milk, tone: 'accent' },
  discard: { value: 'discard', label: 'Discard', icon: Trash, tone: 'neutral' },
}
