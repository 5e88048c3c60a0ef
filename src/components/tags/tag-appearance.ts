import Briefcase from 'lucide-react-native/icons/briefcase'
import CalendarHeart from 'lucide-react-native/icons/calendar-heart'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import Moon from 'lucide-react-native/icons/moon'
import Plane from 'lucide-react-native/icons/plane'
import Tag from 'lucide-react-native/icons/tag'
import Thermometer from 'lucide-react-native/icons/thermometer'
import Zap from 'lucide-react-native/icons/zap'

import type { PresetTag } from '@/domain/tags/day-tags'
import type { LucideIcon } from 'lucide-react-native'

/** Both a tone and a color name. Violet stands apart from the two side colors in a chart. */
export const TAG_COLOR = 'deepFreezer'

const PRESET_ICONS = new Map(Object.entries({
  'little sleep': Moon,
  'sick': Thermometer,
  'stress': CloudLightning,
  'period': CalendarHeart,
  'work': Briefcase,
  'travel': Plane,
  'power pumping': Zap,
} satisfies Record<PresetTag, LucideIcon>))

/** A preset has its own icon and a capital letter; the user's own tag appears as it was typed. */
export function getTagAppearance(tag: string): { label: string, icon: LucideIcon } {
  const presetIcon = PRESET_ICONS.get(tag)
  return presetIcon ? { label: tag.charAt(0).toUpperCase() + tag.slice(1), icon: presetIcon } : { label: tag, icon: Tag }
}
