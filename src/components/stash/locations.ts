import Refrigerator from 'lucide-react-native/icons/refrigerator'
import Snowflake from 'lucide-react-native/icons/snowflake'
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake'

import type { TileOption } from '@/components/ui/option-tiles'
import type { BagLocation } from '@/domain/records/bag'
import type { ColorName, Tone } from '@/theme/colors'

/** How each location is shown. `tone` is also the name of its color. */
export const LOCATIONS: Record<BagLocation, TileOption<BagLocation> & { tone: Tone & ColorName }> = {
  fridge: { value: 'fridge', label: 'Fridge', icon: Refrigerator, tone: 'fridge' },
  freezer: { value: 'freezer', label: 'Freezer', icon: Snowflake, tone: 'freezer' },
  deep_freezer: { value: 'deep_freezer', label: 'Deep freezer', icon: ThermometerSnowflake, tone: 'deepFreezer' },
}

export const LOCATION_OPTIONS = Object.values(LOCATIONS)
