import Bell from 'lucide-react-native/icons/bell'
import CalendarHeart from 'lucide-react-native/icons/calendar-heart'
import Check from 'lucide-react-native/icons/check'
import InfinityIcon from 'lucide-react-native/icons/infinity'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Lock from 'lucide-react-native/icons/lock'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import Users from 'lucide-react-native/icons/users'

import { Icon } from '@/components/ui/icon'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'

import type { ReactNode } from 'react'

const BENEFITS = [
  { icon: InfinityIcon, title: 'Unlimited history and bags' },
  { icon: Bell, title: 'Alerts a day before milk expires' },
  { icon: TrendingUp, title: 'Full supply trends' },
  { icon: CalendarHeart, title: '“When can I stop?” estimate' },
  { icon: Users, title: 'Partner sharing' },
  { icon: LayoutGrid, title: 'Home screen widget' },
  { icon: Lock, title: 'App lock, and no ads' },
]

export function PremiumBenefits({ isPremium }: { isPremium: boolean }): ReactNode {
  return (
    <ListGroup>
      {BENEFITS.map(benefit => (
        <ListRow key={benefit.title} {...benefit} tone="accent" trailing={isPremium && <Icon icon={Check} color="accent" />} />
      ))}
    </ListGroup>
  )
}
