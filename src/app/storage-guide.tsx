import Backpack from 'lucide-react-native/icons/backpack'
import Droplets from 'lucide-react-native/icons/droplets'
import Flame from 'lucide-react-native/icons/flame'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Sun from 'lucide-react-native/icons/sun'

import { DESTINATIONS } from '@/components/pump/destinations'
import { DISCLAIMER } from '@/components/settings/disclaimer'
import { LOCATIONS } from '@/components/stash/locations'
import { Banner } from '@/components/ui/banner'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'

import type { Tone } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface StorageLimit {
  icon: LucideIcon
  tone: Tone
  label: string
  detail: string
  limit: string
}

const GUIDE_SECTIONS: Record<string, StorageLimit[]> = {
  'Milkwell counts these for you': [
    { ...LOCATIONS.fridge, detail: 'From pumping', limit: '4 days' },
    { ...DESTINATIONS.pitcher, detail: 'From its oldest milk', limit: '4 days' },
    { ...LOCATIONS.freezer, detail: 'From pumping', limit: '6 months' },
    { ...LOCATIONS.deep_freezer, detail: 'From pumping', limit: '12 months' },
    { icon: Droplets, tone: 'freezer', label: 'Thawed', detail: 'Never refreeze', limit: '24 hours' },
  ],
  'Keep an eye on these yourself': [
    { icon: Sun, tone: 'warning', label: 'Room temperature', detail: 'Freshly pumped', limit: '4 hours' },
    { icon: Backpack, tone: 'warning', label: 'Cooler', detail: 'With ice packs', limit: '24 hours' },
    { icon: Flame, tone: 'warning', label: 'Warmed', detail: 'Or left after a feed', limit: '2 hours' },
  ],
}

export default function StorageGuideRoute(): ReactNode {
  return (
    <Screen title="Storage guide" navigation="back">
      {Object.entries(GUIDE_SECTIONS).map(([title, limits]) => (
        <Section key={title} title={title}>
          <ListGroup>
            {limits.map(({ icon, tone, label, detail, limit }) => (
              <ListRow
                key={label}
                icon={icon}
                tone={tone}
                title={label}
                subtitle={detail}
                trailing={<Text weight="semibold">{limit}</Text>}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Banner icon={Stethoscope} message={DISCLAIMER} />
    </Screen>
  )
}
