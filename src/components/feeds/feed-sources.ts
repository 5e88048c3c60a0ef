import Beaker from 'lucide-react-native/icons/beaker'
import Droplet from 'lucide-react-native/icons/droplet'
import Milk from 'lucide-react-native/icons/milk'
import Snowflake from 'lucide-react-native/icons/snowflake'

import type { TileOption } from '@/components/ui/option-tiles'
import type { FeedSource } from '@/domain/records/feed'
import type { Tone } from '@/theme/colors'

export const FEED_SOURCES: Record<FeedSource, TileOption<FeedSource> & { tone: Tone }> = {
  stash: { value: 'stash', label: 'Stash', icon: Snowflake, tone: 'freezer' },
  fresh: { value: 'fresh', label: 'Fresh', icon: Droplet, tone: 'accent' },
  pitcher: { value: 'pitcher', label: 'Pitcher', icon: Beaker, tone: 'fridge' },
  formula: { value: 'formula', label: 'Formula', icon: Milk, tone: 'neutral' },
}

export const FEED_SOURCE_OPTIONS = Object.values(FEED_SOURCES)
