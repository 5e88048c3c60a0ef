import { StyleSheet } from 'react-native'
import Svg, { Circle, Line, Path } from 'react-native-svg'

import { useTheme } from '@/hooks/use-theme'

import type { LineChartLayout, PlotPoint, PlotSize } from '@/domain/stats/line-chart-layout'
import type { ReactNode } from 'react'

interface LinePlotProps extends PlotSize {
  layout: Pick<LineChartLayout, 'areaPath' | 'linePath' | 'dotsPath'> & { volumeTicks: { y: number }[] }
  marker: Pick<PlotPoint, 'x' | 'lineY'> | undefined
}

// The drawing extends beyond the plot, so that a marker on an edge is not clipped.
const OVERFLOW = 8

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: -OVERFLOW, left: -OVERFLOW },
})

/** Fills its parent, which has the given size. */
export function LinePlot({ layout, marker, width, height }: LinePlotProps): ReactNode {
  const { colors } = useTheme()
  const size = { width: width + 2 * OVERFLOW, height: height + 2 * OVERFLOW }
  return (
    <Svg {...size} viewBox={`${-OVERFLOW} ${-OVERFLOW} ${size.width} ${size.height}`} style={styles.drawing}>
      <Path d={layout.areaPath} fill={colors.accentMuted} />
      {layout.volumeTicks.map(({ y }) => <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />)}
      <Path d={layout.dotsPath} stroke={colors.leftSideFill} strokeOpacity={0.45} strokeWidth={3} strokeLinecap="round" />
      <Path d={layout.linePath} fill="none" stroke={colors.accent} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round" />
      {marker && <Circle cx={marker.x} cy={marker.lineY} r={5} fill={colors.accent} stroke={colors.surface} strokeWidth={2} />}
    </Svg>
  )
}
