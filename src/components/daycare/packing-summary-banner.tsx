import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { Banner } from '@/components/ui/banner'
import { useFormatter } from '@/hooks/use-formatter'

import type { PackingSummary } from '@/domain/daycare/proposal'
import type { ReactNode } from 'react'

export function PackingSummaryBanner({ summary }: { summary: PackingSummary }): ReactNode {
  const { formatCount, formatVolume } = useFormatter()
  const { bagCount, totalMl, shortfallMl, surplusMl } = summary
  const totalText = `${formatVolume(totalMl)} in ${formatCount(bagCount, 'bag')}`

  if (bagCount === 0) {
    return <Banner icon={Info} message="Enter a target, or choose bags" />
  }
  if (shortfallMl > 0) {
    return <Banner icon={TriangleAlert} tone="warning" message={`${totalText}, ${formatVolume(shortfallMl)} short of your target`} />
  }
  const message = surplusMl > 0 ? `${totalText}, ${formatVolume(surplusMl)} over your target` : totalText
  return <Banner icon={CircleCheck} tone="success" message={message} />
}
